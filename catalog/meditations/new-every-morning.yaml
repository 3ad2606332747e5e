id: new-every-morning
title: New Every Morning
summary: Begin again with fresh mercy.
theme: morning
durationSec: 180
scriptureRef: Lamentations 3:22-23
scriptureText: "It is because of Yahweh’s loving kindnesses that we are not consumed, because his compassion doesn’t fail. They are new every morning. Great is your faithfulness."
published: true
audio: new-every-morning.m4a
script:
  - text: A new day has come. However you slept, you are welcome here.
    pauseSec: 4
    startSec: 1
  - text: Notice the light in the room, even if there is only a little.
    pauseSec: 6
    startSec: 10.74
  - text: Breathe in the morning.
    pauseSec: 3
    startSec: 24.96
  - text: Breathe out, and let your face soften.
    pauseSec: 6
    startSec: 29.24
  - text: These words were written among the ruins of a city, by someone who still dared to hope.
    startSec: 42.37
  - text: “It is because of Yahweh’s loving kindnesses that we are not consumed, because his compassion doesn’t fail.”
    startSec: 50.32
  - text: “They are new every morning. Great is your faithfulness.”
    pauseSec: 7
    startSec: 59.91
  - text: Is there something from yesterday that you are still carrying? A regret, or a thing left undone?
    pauseSec: 10
    startSec: 76.06
  - text: Set it down before God. You did not use up his kindness yesterday.
    pauseSec: 6
    startSec: 99.9
  - text: “New every morning.”
    pauseSec: 4
    startSec: 115.77
  - text: Say those words quietly with each breath.
    pauseSec: 14
    startSec: 121.06
  - text: Faithful God, your mercy was here before I woke.
    startSec: 146.73
  - text: Forgive what is behind me, and meet me in what is ahead. Make me merciful to others, too. Amen.
    pauseSec: 6
    startSec: 152.98
  - text: Take one more deep breath. You can begin again.
    startSec: 173.37
