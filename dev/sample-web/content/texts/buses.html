<p>
  Passengers on the harbour line were left waiting in the rain for up to two hours on Saturday,
  after the night bus was cancelled for the third weekend in a row. The operator blamed a shortage
  of drivers and apologised.
</p>
<p>
  Nine of the twelve services between midnight and five did not run. Screens at the stops went on
  showing them as due, and the queue for taxis stretched around the ferry terminal.
</p>
<p>
  The council said that it was disappointed and had asked for a meeting. Bar and hotel staff, who
  make up most of the line's passengers, have started a petition. No date has been given for a
  return to the full timetable.
</p>
