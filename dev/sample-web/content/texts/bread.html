<p>
  It seems the careful thing to do. Milk, fish and leftovers all keep longer in the cold, so the
  half loaf goes in beside them, and by morning it is firm, crumbly and dull. Bread goes stale
  faster in the fridge because cold makes its starch recrystallise, which hardens the crumb even
  when no water is lost. Keep a loaf at room temperature for two or three days, and freeze whatever
  you will not finish by then.
</p>
<h2>Staling is not drying</h2>
<p>
  A stale slice feels dry, so it is natural to blame evaporation. You can test that with kitchen
  scales. Weigh a fresh roll, seal it in a jar and leave it for four days. It will weigh almost
  exactly what it did, and it will be stale all the same. Chemists ran this experiment in the 1850s,
  and found something odder still: when they warmed the stale bread, it turned soft again. Heat
  cannot put back water that has left, so the water must have been there all along.
</p>
<p>
  What changes is where the water sits. Wheat flour is about 70 per cent starch, packed into hard,
  partly crystalline granules. In the oven, from roughly 60 °C, those granules soak up water, swell
  and lose their order. The process is called gelatinisation, and it is what turns a paste into a
  springy crumb. A fresh loaf is soft because its starch is a wet, disordered tangle.
</p>
<h2>Two starches, two speeds</h2>
<p>
  That tangle does not last. As soon as the loaf cools, the starch molecules start to line up again
  and lock into crystals, a change known as retrogradation. Starch comes in two shapes, and they
  settle at different rates. Amylose, about a quarter of the total, is a straight chain and sets
  within hours. That part is welcome: it is the reason a cooled loaf slices cleanly while a hot one
  gums up the knife.
</p>
<p>
  Amylopectin, the other three quarters, is branched like a shrub, and its short branches take days
  to find one another. As they pack together they trap water inside the new crystals and draw it
  away from the gluten around them. The crumb stiffens and starts to crumble. At the same time
  moisture creeps from the damp middle of the loaf to the dry crust, which turns from crisp to
  leathery.
</p>
<h2>Why the cold speeds it up</h2>
<p>
  A crystal needs two things: molecules calm enough to stay put once they meet, and enough liquid
  water for them to move and meet at all. In a warm kitchen the chains move freely, but many young
  crystals are shaken apart as soon as they form. In a freezer the water is ice, and the chains can
  hardly move. A fridge at 4 °C offers the best of both, from the crystal's point of view. One day
  there firms a loaf about as much as several days on the counter.
</p>
<table>
  <tr>
    <th>Where</th>
    <th>Temperature</th>
    <th>Staling</th>
    <th>Mould</th>
  </tr>
  <tr>
    <td>Counter</td>
    <td>20 °C</td>
    <td>Gradual</td>
    <td>In about a week</td>
  </tr>
  <tr>
    <td>Fridge</td>
    <td>4 °C</td>
    <td>Fastest</td>
    <td>Slow</td>
  </tr>
  <tr>
    <td>Freezer</td>
    <td>−18 °C</td>
    <td>Nearly stopped</td>
    <td>None</td>
  </tr>
</table>
<p>
  The table also shows why the habit survives. The fridge does hold back mould, and mould is the
  failure that you can see. In a hot, humid summer that may be a fair trade, above all for sliced
  bread that is going into the toaster anyway.
</p>
<h2>Why some loaves last longer</h2>
<p>
  Anything that gets between the starch chains slows them down. Fat and egg yolk coat them, and
  sugar holds on to water, so a brioche outlives a baguette by days. Size helps too, since a big
  round loaf has little surface for its weight. Sourdough's acids discourage mould and seem to slow
  the firming a little. Factory bread stays soft for a week or more because it is made with enzymes
  that trim the branches of amylopectin until they are too short to crystallise.
</p>
<h2>How to store a loaf</h2>
<ol>
  <li>Let it cool completely before you wrap it, or the trapped steam will soften the crust.</li>
  <li>
    For the first day, stand it cut side down on the board. After that, use a bread bin or a cloth
    bag.
  </li>
  <li>
    Freeze the rest while it is still fresh. Slice it first, and press the air out of the bag.
  </li>
  <li>
    Thaw slices in the toaster or on the counter, never in the fridge, so that they pass quickly
    through the cold range.
  </li>
</ol>
<h2>How to bring one back</h2>
<p>
  Amylopectin crystals melt at about 60 °C, so staling can be undone. Run the crust briefly under
  the tap and bake the loaf at 160 °C for 10 to 15 minutes, until the middle is hot. The crystals
  let go of their water, the crumb softens and the crust dries crisp. Toast works for the same
  reason. Each reheating does drive off some water for good, so a revived loaf hardens again within
  hours. Warm only what you are about to eat.
</p>
<p>
  If it is past saving, it is still an ingredient. Firm crumb soaks up liquid without falling apart,
  which is exactly what bread pudding, panzanella and French toast need. For those, a night in the
  fridge is the quickest way to get there.
</p>
