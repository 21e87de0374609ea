<div style="font-family: Arial, sans-serif; color: #1f2937">
  <p>Hangzhou East to Shanghai Hongqiao, car 5, seat 12F.</p>
  <table width="100%" cellpadding="12" cellspacing="0" bgcolor="#eff6ff" style="border-radius: 12px">
    <tr>
      <td><b style="font-size: 24px">08:12</b><br>Hangzhou East</td>
      <td align="center" style="color: #1d4ed8">G7315</td>
      <td align="right"><b style="font-size: 24px">09:04</b><br>Shanghai Hongqiao</td>
    </tr>
  </table>
  <p>Bring the ID that you booked with. Gates close five minutes before departure.</p>
  <p><a href="https://rail.example/bookings/E204518">Change or cancel this booking</a></p>
</div>
