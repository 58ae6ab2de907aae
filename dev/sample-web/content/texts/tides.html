<p>
  The Moon passes overhead once a day, yet on most coasts the sea comes in twice. There are two high
  tides a day because the Moon's gravity stretches the ocean into two bulges, one facing the Moon
  and one facing away, and the Earth turns through both.
</p>
<h2>A stretch, not a pull</h2>
<p>
  Gravity weakens with distance. The ocean on the near side of the Earth is about 6,400 km closer to
  the Moon than the planet's centre is, so it is pulled roughly 3 per cent harder. The ocean on the
  far side is pulled roughly 3 per cent less. Seen from the ground, water on one side is drawn ahead
  and water on the other is left behind. The tide comes from that difference, and not from the pull
  itself.
</p>
<p>
  This explains a puzzle about the Sun. It attracts the Earth some 180 times more strongly than the
  Moon does, but it is so far away that its pull barely changes from one side of the planet to the
  other. Its tide is a little under half the size of the Moon's.
</p>
<h2>Why the times drift</h2>
<p>
  While the Earth turns once, the Moon moves about 13 degrees along its orbit, and a beach needs
  another 50 minutes to catch up. High tides are therefore 12 hours and 25 minutes apart. If high
  water is at noon today, expect it near ten to one tomorrow.
</p>
<h2>Springs and neaps</h2>
<ul>
  <li>
    At new and full Moon, the Sun's bulges line up with the Moon's. These spring tides have the
    highest highs and the lowest lows.
  </li>
  <li>
    At half Moon, the two sets of bulges lie at right angles and partly cancel. These are the
    gentler neap tides.
  </li>
</ul>
<h2>Where the simple picture fails</h2>
<p>
  On a planet with no land, the tide would be about half a metre high. Continents get in the way, so
  the real tide sloshes around each ocean basin like water in a carried bowl. Where a bay's own
  rhythm is close to the Moon's, the range builds to 16 metres, as it does in the Bay of Fundy. In
  much of the Mediterranean it is less than 40 centimetres, and parts of the Gulf of Mexico get only
  one high tide a day.
</p>
<p>
  That is why tide tables are made from measurements. A harbour records its water level for a year
  or more, the record is split into a few dozen regular waves, and those waves are added up again
  for any date in the future. As a rule of thumb, half of the water moves in the middle two hours
  between low and high tide, which is when a sandbank is cut off fastest.
</p>
