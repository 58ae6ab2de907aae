<p>If you live with a cat, get ready to feel so seen. We are literally screaming.</p>
<h2>1. The box is the present</h2>
<p>You bought the bed. They chose the box. Every. Single. Time.</p>
<h2>2. Three in the morning is race time</h2>
<p>Sleep? Never heard of it. You know the sound, and so do the neighbours.</p>
<h2>3. The bowl is empty if the bottom shows</h2>
<p>The drama! The betrayal! Just wait until you get to number 9.</p>
<p><a href="?slide=2" rel="next">Next slide</a></p>
