id: he-will-not-slumber
title: He Will Not Slumber
summary: God keeps watch, so you can stop.
theme: sleep
durationSec: 180
scriptureRef: Psalm 121:3-4
scriptureText: "He will not allow your foot to be moved. He who keeps you will not slumber. Behold, he who keeps Israel will neither slumber nor sleep."
published: true
audio: he-will-not-slumber.m4a
script:
  - text: Draw the covers around you, and let your eyes fall shut.
    pauseSec: 5
    startSec: 1
  - text: Take a quiet breath in.
    pauseSec: 3
    startSec: 10.49
  - text: Let it drift out by itself.
    pauseSec: 7
    startSec: 15.29
  - text: Travelers sang this psalm on the long road to Jerusalem.
    startSec: 26.63
  - text: “He will not allow your foot to be moved. He who keeps you will not slumber.”
    startSec: 32.2
  - text: “Behold, he who keeps Israel will neither slumber nor sleep.”
    pauseSec: 7
    startSec: 39.95
  - text: Picture their camp at night. The fire is low. One person stays awake, so that the others can sleep.
    pauseSec: 10
    startSec: 53.15
  - text: Perhaps part of you is still on guard, listening, checking. Tonight the watch is already taken.
    pauseSec: 8
    startSec: 76.91
  - text: “He who keeps you will not slumber.”
    pauseSec: 10
    startSec: 95.94
  - text: Name the people you love, and leave each one in his keeping.
    pauseSec: 12
    startSec: 111.47
  - text: Lord, watch over them, and watch over me. Be near to all who work or weep tonight. Amen.
    pauseSec: 8
    startSec: 131.86
  - text: He is awake. You can rest.
    pauseSec: 8
    startSec: 151.47
  - text: “He who keeps you.”
    pauseSec: 10
    startSec: 165.31
