id: while-the-seed-grows
title: While the Seed Grows
summary: Leave unfinished work with God.
theme: sleep
durationSec: 300
scriptureRef: Mark 4:26-27
scriptureText: "He said, “God’s Kingdom is as if a man should cast seed on the earth, and should sleep and rise night and day, and the seed should spring up and grow, though he doesn’t know how.”"
published: true
audio: while-the-seed-grows.m4a
script:
  - text: It is night, and some things are not finished. You may lie down anyway.
    pauseSec: 6
    startSec: 1
  - text: Your hands have done enough. Let the fingers uncurl.
    pauseSec: 7
    startSec: 15.3
  - text: Breathe in, gently.
    pauseSec: 3
    startSec: 29.11
  - text: Breathe out, and sink a little deeper into the bed.
    pauseSec: 12
    startSec: 34.25
  - text: Jesus told a small story about a farmer.
    startSec: 53.47
  - text: “God’s Kingdom is as if a man should cast seed on the earth, and should sleep and rise night and day,”
    startSec: 58.3
  - text: “and the seed should spring up and grow, though he doesn’t know how.”
    pauseSec: 10
    startSec: 67.26
  - text: See the field under the stars. The gate is shut. The farmer has gone to bed.
    pauseSec: 10
    startSec: 85.21
  - text: Down in the dark soil, a seed is opening. Nobody is watching it but God.
    pauseSec: 12
    startSec: 105.78
  - text: Think of something you planted today. Some work, a kind word, a prayer for someone.
    pauseSec: 12
    startSec: 127.98
  - text: You do not have to dig it up to see how it is doing. Cover it over, and leave it with him.
    pauseSec: 14
    startSec: 151.72
  - text: “He doesn’t know how.”
    pauseSec: 4
    startSec: 177.38
  - text: The farmer does not know, and still he sleeps. God’s work goes on without his worry.
    pauseSec: 14
    startSec: 182.94
  - text: Lord of the harvest, take what I did today, and what I could not do.
    startSec: 208.36
  - text: Grow what is good, in your own time. I leave the field to you. Amen.
    pauseSec: 12
    startSec: 216.43
  - text: The dew is settling on the ground.
    pauseSec: 14
    startSec: 239.83
  - text: The roots go down in the quiet.
    pauseSec: 14
    startSec: 260.02
  - text: There is nothing more to do tonight.
    pauseSec: 14
    startSec: 280.09
