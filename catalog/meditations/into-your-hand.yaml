id: into-your-hand
title: Into Your Hand
summary: A last short prayer for the night.
theme: sleep
durationSec: 60
scriptureRef: Psalm 31:5
scriptureText: "Into your hand I commend my spirit. You redeem me, Yahweh, God of truth."
published: true
audio: into-your-hand.m4a
script:
  - text: The day is over. Let your head be heavy.
    startSec: 1
  - text: Breathe in softly.
    pauseSec: 3
    startSec: 6.84
  - text: And sigh it out.
    pauseSec: 4
    startSec: 11.33
  - text: “Into your hand I commend my spirit. You redeem me, Yahweh, God of truth.”
    pauseSec: 3
    startSec: 16.56
  - text: All that you are can rest in that hand.
    pauseSec: 6
    startSec: 26.64
  - text: Father, keep me through this night. Amen.
    pauseSec: 4
    startSec: 39.9
  - text: “Into your hand.”
    pauseSec: 6
    startSec: 47.9
