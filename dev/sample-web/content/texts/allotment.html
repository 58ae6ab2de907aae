<p>
  Heavy clay is rich in nutrients and short of air. The quickest way to a crop is to stop digging
  it, cover it with 10 cm of compost each autumn, and let the worms do the mixing.
</p>
<h2>Spring</h2>
<p>
  Clay warms slowly, so sow two weeks later than the packet says. Carrots germinate poorly below 7
  °C. Choose short, stump-rooted kinds, and cover the row with fine mesh from the first day to keep
  carrot fly off.
</p>
<h2>Summer</h2>
<p>
  Water deeply once a week, about 20 litres a square metre, instead of a little every evening. A
  mulch of grass clippings stops the surface from baking and cracking.
</p>
<h2>Autumn and winter</h2>
<p>
  Lift the roots before the ground is waterlogged, and store them in damp sand. Keep off the beds
  while they are wet, since one footprint squeezes out the air that took a year to get in. Beds 1.2
  m wide can be reached from both sides.
</p>
