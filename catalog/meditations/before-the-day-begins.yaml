id: before-the-day-begins
title: Before the Day Begins
summary: Join Jesus in a quiet place.
theme: morning
durationSec: 300
scriptureRef: Mark 1:35
scriptureText: "Early in the morning, while it was still dark, he rose up and went out, and departed into a deserted place, and prayed there."
published: true
audio: before-the-day-begins.m4a
script:
  - text: For these few minutes, nobody needs anything from you. Sit down, and arrive.
    pauseSec: 6
    startSec: 1
  - text: Roll your shoulders back, and let them settle.
    pauseSec: 5
    startSec: 18.59
  - text: Breathe in, and feel your ribs widen.
    pauseSec: 3
    startSec: 27.53
  - text: Breathe out, without any rush.
    pauseSec: 5
    startSec: 33.77
  - text: Take two more breaths like that.
    pauseSec: 12
    startSec: 41.46
  - text: Jesus had spent the evening with a whole town at the door. Mark tells us what he did next.
    startSec: 62.02
  - text: “Early in the morning, while it was still dark, he rose up and went out,”
    startSec: 70.94
  - text: “and departed into a deserted place, and prayed there.”
    pauseSec: 8
    startSec: 78.96
  - text: Imagine following him out of the sleeping house. The air is cool. The path is hard to see.
    pauseSec: 10
    startSec: 95.71
  - text: He finds a place beyond the last houses, and sits down. There is room beside him.
    pauseSec: 10
    startSec: 119.79
  - text: Soon people will come looking for him. But first, he is simply a Son with his Father.
    pauseSec: 6
    startSec: 142.96
  - text: “And prayed there.”
    pauseSec: 4
    startSec: 160.07
  - text: This place can be that place for you. Stay with him, without needing to say anything.
    pauseSec: 18
    startSec: 165.26
  - text: Now look toward the hours ahead. Who will you see? Bring each face before the Father.
    pauseSec: 14
    startSec: 201.06
  - text: Which part of the day feels heaviest? Ask him to meet you in it.
    pauseSec: 14
    startSec: 230.53
  - text: Father, before I am useful to anyone, I am your child.
    startSec: 257.35
  - text: Let my work today grow out of this quiet. When I am hurried, call me back to you. Amen.
    pauseSec: 7
    startSec: 264.6
  - text: The sky is getting lighter. Jesus rises to go toward the people who need him.
    pauseSec: 3
    startSec: 284.91
  - text: Take a last slow breath, and go with him.
    startSec: 294.32
