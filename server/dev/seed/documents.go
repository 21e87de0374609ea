package seed

const trainTicketText = `Train G7315, Hangzhou East 08:12 to Shanghai Hongqiao 09:04
Passenger: Yu Lan
Second class, car 5, seat 12F
Fare: CNY 73.00

Gates close five minutes before departure.`

// documentTexts holds the body of each sample PDF, by its file name without the extension.
var documentTexts = map[string]string{
	"Launch plan": `Goal
Open the new store on the first Monday in March, within budget.

Schedule
Weeks 1 to 3: finish the kitchen and pass the safety check.
Weeks 4 and 5: receive the tables and lights, and train the weekend staff.
Week 6: invite the neighbours to a trial evening.

Risks
The safety check takes about two weeks, and the city has not confirmed a date.`,
	"Contract, signed": `1. Northlight Studio designs the store's signs, menus and packaging.
2. The term is twelve months.
3. The fee is CNY 2,500 a month, payable within 14 days.
4. Either party may end the contract with 30 days' notice.

Signed: Maya Chen, Yu Lan`,
	"Lease agreement": `Premises: ground floor, 18 Canal Lane, with the terrace and garden.
Term: three years.
Rent: CNY 14,000 a month, payable each quarter.
Deposit: two months' rent.

The tenant needs the landlord's consent for signs and structural changes.`,
	"Floor plan": `Dining room: 64 square metres, 36 seats
Kitchen: 22 square metres
Storeroom: 8 square metres
Terrace: 18 square metres, 12 seats`,
	"Opening checklist": `[x] Sign the lease
[x] Order the kitchen
[ ] Pass the safety check
[ ] Hire three people for weekends
[ ] Print the price list`,
	"Supplier quotes": `Oakline: twelve tables, CNY 15,600, delivery in three weeks
Brightwood: twelve tables, CNY 13,900, delivery in six weeks
Lantern House: twenty lights, CNY 6,400, delivery in four weeks`,
	"Expenses": `Train, return: CNY 146.00
Hotel, one night: CNY 420.00
Taxi: CNY 58.00

Total: CNY 624.00`,
	"Route notes": `Meet at the tea village bus stop at 08:30.
Follow the stream downhill for six kilometres. The stepping stones are slippery after rain.
Lunch is at the noodle shop by the last bridge.`,
	"Ticket G7315":  trainTicketText,
	"Train tickets": trainTicketText,
}
