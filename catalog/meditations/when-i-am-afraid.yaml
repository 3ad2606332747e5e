id: when-i-am-afraid
title: When I Am Afraid
summary: One minute to turn fear toward God.
theme: anxiety
durationSec: 60
scriptureRef: Psalm 56:3
scriptureText: "When I am afraid, I will put my trust in you."
published: true
audio: when-i-am-afraid.m4a
script:
  - text: Stop for a moment, and feel the ground under you.
    startSec: 1
  - text: Breathe in gently.
    pauseSec: 3
    startSec: 6.86
  - text: Let it out slowly.
    pauseSec: 4
    startSec: 11.15
  - text: “When I am afraid, I will put my trust in you.”
    pauseSec: 3
    startSec: 16.62
  - text: The fear does not have to leave first. You can bring it with you.
    pauseSec: 6
    startSec: 23.74
  - text: God, I am afraid, and I am turning to you. Stay near me. Amen.
    pauseSec: 3
    startSec: 44.93
  - text: Take the next breath with him.
    startSec: 56.14
