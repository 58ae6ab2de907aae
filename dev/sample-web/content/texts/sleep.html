<p>
  You do it every single day. Your friends do it. Your family does it. And you have absolutely no
  idea what it is doing to you.
</p>
<p>
  We could hardly believe it ourselves. Once you see it, you will never look at your afternoon the
  same way again.
</p>
<p>
  But first, think about last night. Did you toss? Did you turn? You are not alone, and the internet
  is going wild.
</p>
<p>
  It is not your pillow. It is not your mattress. It is not even your phone. Keep scrolling, because
  it gets so much worse.
</p>
<p>Are you ready? Most people are not. Make sure that you are sitting down for this one.</p>
<p>
  The one habit that is ruining your sleep is drinking coffee after lunch, because half of the
  caffeine is still in your body five hours later.
</p>
<p>Mind blown? Share this with everyone you love before bedtime!</p>
