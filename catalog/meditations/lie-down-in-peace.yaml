id: lie-down-in-peace
title: Lie Down in Peace
summary: Release the day and settle for sleep.
theme: sleep
durationSec: 600
scriptureRef: Psalm 4:8
scriptureText: "In peace I will both lay myself down and sleep, for you, Yahweh alone, make me live in safety."
published: true
audio: lie-down-in-peace.m4a
script:
  - text: The day has come to its end. Dim the light, and lie down.
    pauseSec: 6
    startSec: 1
  - text: You do not need to hear all of this. If sleep comes, let it come. If it is slow, resting is good too.
    pauseSec: 7
    startSec: 14.09
  - text: Take a soft breath in.
    pauseSec: 3
    startSec: 33.46
  - text: And a long breath out.
    pauseSec: 5
    startSec: 38.1
  - text: In, like a small wave on the sand.
    pauseSec: 3
    startSec: 44.6
  - text: And out, as it slides away.
    pauseSec: 14
    startSec: 49.88
  - text: David prayed this at night, while his troubles were still unresolved.
    startSec: 69.51
  - text: “In peace I will both lay myself down and sleep, for you, Yahweh alone, make me live in safety.”
    pauseSec: 12
    startSec: 76.39
  - text: “Lay myself down.”
    pauseSec: 4
    startSec: 100.01
  - text: Let us do that slowly, one part at a time.
    pauseSec: 4
    startSec: 105.71
  - text: Begin with your forehead. It has done so much thinking. Let it be smooth.
    pauseSec: 12
    startSec: 113.81
  - text: Let your eyes rest from all they have seen. Let your jaw go slack.
    pauseSec: 12
    startSec: 135.44
  - text: Lay down your shoulders, and whatever they carried today.
    pauseSec: 14
    startSec: 155.7
  - text: Lay down your arms, and your hands. There is nothing they need to hold.
    pauseSec: 14
    startSec: 176.96
  - text: Feel your back spread into the bed. Let your stomach be soft.
    pauseSec: 14
    startSec: 200.41
  - text: Lay down your legs, and your feet. They have gone far enough.
    pauseSec: 18
    startSec: 222.23
  - text: Now lay down the day itself. If there was something good in it, whisper your thanks.
    pauseSec: 16
    startSec: 250.08
  - text: If there is something you are sorry for, tell him simply. He is ready to forgive.
    pauseSec: 16
    startSec: 276.3
  - text: If something hurt you, let him see it. He will be tender with it.
    pauseSec: 16
    startSec: 302.59
  - text: And lay down tomorrow. God is already there, and it can wait with him.
    pauseSec: 16
    startSec: 327.59
  - text: Hear the words once more.
    startSec: 353.58
  - text: “In peace I will both lay myself down and sleep,”
    startSec: 357.26
  - text: “for you, Yahweh alone, make me live in safety.”
    pauseSec: 14
    startSec: 362.7
  - text: The night does not depend on you. You belong to God, awake or asleep.
    pauseSec: 16
    startSec: 384.55
  - text: Father, thank you for bringing me to the end of this day.
    startSec: 410.22
  - text: Bless this home, and those I love, near and far.
    startSec: 415.6
  - text: Keep my body and my soul in your care. Amen.
    pauseSec: 18
    startSec: 422.78
  - text: With each breath in, you are here, Lord.
    pauseSec: 3
    startSec: 448.91
  - text: With each breath out, I lie down in peace.
    pauseSec: 20
    startSec: 455.94
  - text: If a thought comes by, let it pass, like a light on a distant road.
    pauseSec: 22
    startSec: 483.41
  - text: The bed is holding you. God is keeping you.
    pauseSec: 22
    startSec: 515.84
  - text: “In peace.”
    pauseSec: 22
    startSec: 546.41
  - text: Rest now, beloved of God.
    pauseSec: 20
    startSec: 573.37
