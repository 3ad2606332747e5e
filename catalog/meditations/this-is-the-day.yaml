id: this-is-the-day
title: This Is the Day
summary: Greet the day as a gift.
theme: morning
durationSec: 60
scriptureRef: Psalm 118:24
scriptureText: "This is the day that Yahweh has made. We will rejoice and be glad in it!"
published: true
audio: this-is-the-day.m4a
script:
  - text: Good morning. Before anything else, sit tall.
    startSec: 1
  - text: Take one full breath.
    pauseSec: 3
    startSec: 8.28
  - text: And let it go.
    pauseSec: 3
    startSec: 12.71
  - text: “This is the day that Yahweh has made. We will rejoice and be glad in it!”
    pauseSec: 3
    startSec: 16.91
  - text: This day, with its weather and its work. Find one thing in it to be glad of.
    pauseSec: 6
    startSec: 25.66
  - text: Lord, I receive today from you. Help me live it with you. Amen.
    startSec: 46.82
  - text: Now step into the day.
    startSec: 56.41
