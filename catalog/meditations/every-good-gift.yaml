id: every-good-gift
title: Every Good Gift
summary: Trace one good thing to its giver.
theme: gratitude
durationSec: 60
scriptureRef: James 1:17
scriptureText: "Every good gift and every perfect gift is from above, coming down from the Father of lights, with whom can be no variation, nor turning shadow."
published: true
audio: every-good-gift.m4a
script:
  - text: Pause where you are, and take one slow breath.
    pauseSec: 5
    startSec: 1
  - text: “Every good gift and every perfect gift is from above, coming down from the Father of lights.”
    pauseSec: 3
    startSec: 10
  - text: Look around you. Find one good thing, however small.
    pauseSec: 6
    startSec: 19.95
  - text: Follow it back to the one who gave it.
    pauseSec: 4
    startSec: 40.68
  - text: Father, this came from you. Thank you for thinking of me. Amen.
    startSec: 47
  - text: Watch for the next gift today.
    startSec: 56.13
