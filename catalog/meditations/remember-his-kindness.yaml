id: remember-his-kindness
title: Remember His Kindness
summary: A slow walk through what God has given.
theme: gratitude
durationSec: 600
scriptureRef: Psalm 103:1-2
scriptureText: "Praise Yahweh, my soul! All that is within me, praise his holy name! Praise Yahweh, my soul, and don’t forget all his benefits,"
published: true
audio: remember-his-kindness.m4a
script:
  - text: This is a time for remembering. You do not have to feel thankful yet. We will only look, and see what is there.
    pauseSec: 5
    startSec: 1
  - text: Choose a comfortable seat, and let your gaze drop.
    pauseSec: 7
    startSec: 16.16
  - text: Loosen your brow, your shoulders, and your hands.
    pauseSec: 8
    startSec: 30.16
  - text: Breathe in, and pause at the top.
    pauseSec: 3
    startSec: 46.63
  - text: Breathe out, and pause again.
    pauseSec: 5
    startSec: 52.52
  - text: Follow three more breaths from beginning to end.
    pauseSec: 20
    startSec: 60.36
  - text: In this psalm, David talks to his own soul, as you might wake a sleepy friend.
    startSec: 91.88
  - text: “Praise Yahweh, my soul! All that is within me, praise his holy name!”
    startSec: 100.49
  - text: “Praise Yahweh, my soul, and don’t forget all his benefits.”
    pauseSec: 10
    startSec: 109.96
  - text: “Don’t forget.”
    pauseSec: 4
    startSec: 129.73
  - text: Troubles tend to stay in the mind, while kindness slips away. So we will go and gather some of it.
    pauseSec: 6
    startSec: 134.51
  - text: Start with the past day. Move through it slowly, and look for one moment of goodness.
    pauseSec: 18
    startSec: 151.94
  - text: Stay in that moment. What did you see, or hear, or taste?
    pauseSec: 12
    startSec: 185.29
  - text: Say, thank you, Lord. I remember.
    pauseSec: 8
    startSec: 208.83
  - text: Now consider your body. Even if it is tired or in pain, is there one thing it lets you enjoy?
    pauseSec: 18
    startSec: 225.09
  - text: Thank him for that.
    pauseSec: 8
    startSec: 259.49
  - text: Next, let a person come to mind. Someone who was patient with you, or taught you, or stayed.
    pauseSec: 16
    startSec: 272.28
  - text: See their face. Ask God’s blessing on them, or thank him for the time you had.
    pauseSec: 16
    startSec: 304.19
  - text: Go further back, to a difficult season. You need not call it good, or go into it again.
    pauseSec: 5
    startSec: 334.66
  - text: Only ask, what helped me keep going?
    pauseSec: 18
    startSec: 348.38
  - text: If you find a trace of God’s care there, thank him. If you cannot yet, you may tell him that.
    pauseSec: 16
    startSec: 377.55
  - text: Last, remember what no bad day can take from you. In Christ, God has come near, with forgiveness and love.
    pauseSec: 18
    startSec: 409.42
  - text: Now hold these things together, like stones gathered on a walk.
    pauseSec: 10
    startSec: 445
  - text: “All that is within me.”
    pauseSec: 4
    startSec: 464.49
  - text: The glad parts of you, and the sore parts. All of you is invited to this praise.
    pauseSec: 12
    startSec: 469.84
  - text: Breathing in, pray, you have been kind.
    pauseSec: 3
    startSec: 494.48
  - text: Breathing out, pray, I will remember.
    pauseSec: 22
    startSec: 500.7
  - text: Lord, you have been good to me in more ways than I know.
    startSec: 535.28
  - text: Thank you for this day, this body, these people, and your mercy through it all.
    startSec: 540.6
  - text: When I forget, remind me. Let what I have received make me generous. Amen.
    pauseSec: 12
    startSec: 549.92
  - text: Choose one memory to take with you. You might write it down, or tell someone.
    pauseSec: 8
    startSec: 575.43
  - text: Lift your eyes, and go in thanksgiving.
    startSec: 594.12
