<p>
  A garden snail moves by sending waves of muscle along its single foot, over a film of mucus that
  grips when it is left alone and flows when it is pushed. Each wave slides a small patch of the
  foot forward while the rest stays stuck.
</p>
<p>
  The method is slow, about a millimetre a second, and making the mucus takes more energy than the
  muscles do. In return the snail can climb glass, hang from a ceiling and cross a sharp edge
  unhurt.
</p>
