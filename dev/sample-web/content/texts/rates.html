<p>
  A corner shop borrows in small, constant ways: an overdraft for the week's stock, a lease on the
  fridges, thirty days of credit from the wholesaler. Each of those is repriced when the central
  bank moves, and most of them within the month.
</p>
<p>
  On a margin of four per cent, that leaves three choices, and none is comfortable. The first is to
  hold less stock, which
</p>
<div class="paywall"><p>Subscribe to continue reading. Already a subscriber? Sign in.</p></div>
