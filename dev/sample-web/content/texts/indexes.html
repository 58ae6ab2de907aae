<p>
  A query that was instant on a thousand rows can take seconds on ten million. A database index
  speeds up a query by keeping a sorted copy of the searched columns, so the database can jump to
  the matching rows instead of reading the whole table. This guide builds one and checks that it is
  used.
</p>
<h2>Start with the plan</h2>
<p>
  Suppose that a shop shows each customer their twenty latest orders. Before you change anything,
  ask the database how it runs that query.
</p>
<pre><code>EXPLAIN ANALYZE
SELECT * FROM orders WHERE customer_id = 42 ORDER BY placed_at DESC LIMIT 20;</code></pre>
<p>
  A sequential scan followed by a sort means that every row was read, nearly all were thrown away,
  and the rest were put in order. The cost grows with the table, however few rows come back.
</p>
<h2>What a B-tree does</h2>
<p>
  The usual index is a B-tree. Each page holds a few hundred sorted keys and points to the pages
  below it. With 300 keys a page, three levels reach 27 million rows, so a lookup reads three or
  four pages. The bottom level is linked in order, which makes ranges and sorting cheap as well.
</p>
<pre><code>CREATE INDEX orders_by_customer ON orders (customer_id, placed_at);</code></pre>
<h2>Column order matters</h2>
<p>
  An index on two columns is sorted like a telephone directory, by the first and then by the second.
  Put the columns that you test for equality first, and the one that you sort by last. Here the
  database finds the end of customer 42's entries, walks back twenty steps and stops. With the
  columns swapped, it would have to wade through everyone's orders.
</p>
<h2>When an index is ignored</h2>
<ul>
  <li>The column is wrapped in a function. Index the same expression instead.</li>
  <li>A pattern starts with a wildcard, so there is no prefix to look up.</li>
  <li>The query matches a large share of the table, and one straight read is cheaper.</li>
  <li>The statistics are out of date. Run ANALYZE after a large import.</li>
</ul>
<h2>What it costs</h2>
<p>
  Every insert must now update the index too, and the index takes disk and memory of its own. Add
  indexes for the queries that you really run, read the plan again to confirm the gain, and drop any
  that the statistics show are never used.
</p>
