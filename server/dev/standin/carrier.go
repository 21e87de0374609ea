package standin

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
)

const (
	simTokenPrefix = "dev-sim"
	// customerPrefix starts the numbers that belong to this carrier.
	customerPrefix = "+86138"
)

// Carrier is a carrier gateway. It accepts any token of the form "dev-sim:<E.164 number>:<nonce>".
type Carrier struct {
	HTTPService
	// PerkGrantCount counts the requests to grant a perk.
	PerkGrantCount atomic.Int64
	// subscriberIDs holds the numbers whose holder has been changed with SetSubscriberID.
	subscriberIDs sync.Map
}

// NewSIMToken returns a number-verification token for an E.164 number.
func NewSIMToken(phone string) string {
	return simTokenPrefix + ":" + phone + ":" + uuid.NewString()
}

// StartCarrier starts a carrier gateway.
func StartCarrier() *Carrier {
	carrier := &Carrier{}
	routes := http.NewServeMux()
	routes.HandleFunc("POST /number-verifications", verifySIMToken)
	routes.HandleFunc("GET /numbers/{phone}", carrier.describeNumber)
	carrier.addBillingRoutes(routes)
	carrier.start(routes)
	return carrier
}

// SetSubscriberID gives a number to another subscriber, or, with "", takes it off this carrier.
func (c *Carrier) SetSubscriberID(phone, subscriberID string) {
	c.subscriberIDs.Store(phone, subscriberID)
}

func verifySIMToken(writer http.ResponseWriter, request *http.Request) {
	var body struct {
		Token string `json:"token"`
	}
	if !readJSON(writer, request, &body) {
		return
	}
	parts := strings.Split(body.Token, ":")
	if len(parts) != 3 || parts[0] != simTokenPrefix {
		writer.WriteHeader(http.StatusUnprocessableEntity)
		return
	}
	writeJSON(writer, map[string]string{"phone": parts[1]})
}

func (c *Carrier) describeNumber(writer http.ResponseWriter, request *http.Request) {
	subscriberID := c.getSubscriberID(request.PathValue("phone"))
	if subscriberID == "" {
		writer.WriteHeader(http.StatusNotFound)
		return
	}
	writeJSON(writer, map[string]string{"subscriberId": subscriberID})
}

func (c *Carrier) getSubscriberID(phone string) string {
	if subscriberID, isChanged := c.subscriberIDs.Load(phone); isChanged {
		return subscriberID.(string)
	}
	if lastDigits, isCustomer := strings.CutPrefix(phone, customerPrefix); isCustomer {
		return "subscriber-" + lastDigits
	}
	return ""
}
