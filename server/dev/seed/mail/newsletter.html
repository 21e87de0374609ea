<html>
<head>
  <style>
    td { font-family: Georgia, 'Songti SC', serif; color: #2b2a27; }
    .story { padding: 20px 32px; font-size: 17px; line-height: 26px; }
    h2 { margin: 0 0 6px; font-size: 21px; line-height: 28px; }
    .label { color: #9a3412; font: bold 12px/24px Arial, sans-serif; letter-spacing: 1px; }
  </style>
</head>
<body bgcolor="#f3efe7">
  <table width="600" align="center" cellpadding="0" cellspacing="0" bgcolor="#fffdf8">
    <tr><td align="center" style="padding: 28px 32px 20px; font-size: 32px">The Slow Weekend</td></tr>
    <tr><td><img src="cid:hills.png" width="600" alt="Tea hills at sunrise" style="display: block"></td></tr>
    <tr><td class="story">
      <div class="label">WALK OF THE WEEK</div>
      <h2>Nine streams, one flask of tea</h2>
      The path from the tea village follows the water downhill for six kilometres. Go before nine, while the mist
      is still on the terraces, and keep an hour for lunch at the bottom.
    </td></tr>
    <tr><td class="story" style="border-top: 1px solid #e7e0d2">
      <div class="label">IN SEASON</div>
      <h2>What to do with winter bamboo shoots</h2>
      Blanch them, slice them thin and fry them with pickled greens. Ten minutes, and better the next day on noodles.
    </td></tr>
    <tr><td align="center" style="padding: 8px 32px 32px">
      <a href="https://slowweekend.example/48" style="display: inline-block; padding: 12px 24px; background-color: #9a3412; color: #ffffff; font-family: Arial, sans-serif; text-decoration: none">Read the whole issue</a>
    </td></tr>
    <tr><td align="center" bgcolor="#f3efe7" style="padding: 20px; color: #6b665c; font: 12px/18px Arial, sans-serif">
      You get this letter every Friday. <a href="https://slowweekend.example/unsubscribe" style="color: #6b665c">Unsubscribe</a>
      <img src="https://slowweekend.example/open.gif" width="1" height="1" alt="">
    </td></tr>
  </table>
</body>
</html>
