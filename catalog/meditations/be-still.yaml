id: be-still
title: Be Still
summary: A minute of quiet before God.
theme: general
durationSec: 60
scriptureRef: Psalm 46:10
scriptureText: "Be still, and know that I am God. I will be exalted among the nations. I will be exalted in the earth."
published: true
audio: be-still.m4a
script:
  - text: Put down what you are doing. Let your hands rest.
    startSec: 1
  - text: Breathe in.
    pauseSec: 3
    startSec: 7.66
  - text: Breathe out, slowly.
    pauseSec: 4
    startSec: 11.42
  - text: Over the noise of the nations, God speaks.
    startSec: 17.58
  - text: “Be still, and know that I am God.”
    pauseSec: 4
    startSec: 23.08
  - text: You are not holding the world together. He is.
    pauseSec: 6
    startSec: 30.2
  - text: “Be still.”
    pauseSec: 6
    startSec: 41.25
  - text: Lord, you are God, and I am yours. Amen.
    startSec: 48.7
  - text: Carry this quiet with you.
    startSec: 56.16
