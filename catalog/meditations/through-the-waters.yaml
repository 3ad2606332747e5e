id: through-the-waters
title: Through the Waters
summary: God’s company in a hard season.
theme: anxiety
durationSec: 600
scriptureRef: Isaiah 43:2
scriptureText: "When you pass through the waters, I will be with you, and through the rivers, they will not overflow you. When you walk through the fire, you will not be burned, and flame will not scorch you."
published: true
audio: through-the-waters.m4a
script:
  - text: This time is for a trouble that has not passed quickly. Nothing has to be fixed in the next ten minutes.
    pauseSec: 4
    startSec: 1
  - text: Settle somewhere you feel supported. Your eyes can be open or shut.
    pauseSec: 7
    startSec: 12.67
  - text: Press your feet lightly into the floor, and then let them rest.
    pauseSec: 7
    startSec: 28.33
  - text: Notice one sound nearby. Notice the air on your skin. You are here, in this room.
    pauseSec: 10
    startSec: 43.3
  - text: Let a breath come in, without forcing it.
    pauseSec: 3
    startSec: 66.21
  - text: Let it leave slowly.
    pauseSec: 5
    startSec: 72.55
  - text: In again.
    pauseSec: 3
    startSec: 79.12
  - text: And slowly out.
    pauseSec: 5
    startSec: 82.97
  - text: Keep that easy pace. If watching your breath is uncomfortable, attend to your feet instead.
    pauseSec: 16
    startSec: 89.29
  - text: Through the prophet Isaiah, God spoke to people who had lost their home. This is what he said.
    startSec: 119.84
  - text: “When you pass through the waters, I will be with you, and through the rivers, they will not overflow you.”
    startSec: 129.82
  - text: “When you walk through the fire, you will not be burned, and flame will not scorch you.”
    pauseSec: 12
    startSec: 140.61
  - text: God speaks plainly about deep water. Finding yourself in it does not mean that he has left you.
    pauseSec: 8
    startSec: 164.52
  - text: Imagine standing at the edge of a river that you have to cross. Notice its color and its sound.
    pauseSec: 12
    startSec: 183.74
  - text: What is that river in your life just now? Name it to God.
    pauseSec: 16
    startSec: 208.43
  - text: Tell him which part frightens you most. You can be completely honest.
    pauseSec: 18
    startSec: 236.21
  - text: Now come back to your feet, and to one slow breath.
    pauseSec: 10
    startSec: 267.71
  - text: Hear the center of the promise.
    startSec: 286.03
  - text: “I will be with you.”
    pauseSec: 12
    startSec: 289.72
  - text: Picture him stepping into the river beside you. He stands upstream, where the current is strongest.
    pauseSec: 14
    startSec: 307.79
  - text: He does not hurry you. He waits while you find your footing.
    pauseSec: 14
    startSec: 336.2
  - text: As you breathe in, pray, you are with me.
    pauseSec: 3
    startSec: 361.08
  - text: As you breathe out, pray, even here.
    pauseSec: 20
    startSec: 367.51
  - text: If your mind has run ahead, that is all right. Come back to the words. You are with me, even here.
    pauseSec: 20
    startSec: 399.09
  - text: There is one more word to notice.
    startSec: 437.29
  - text: “Through.”
    pauseSec: 4
    startSec: 441.32
  - text: You may not see the other bank yet. He can see it, and he means to stay for the whole crossing.
    pauseSec: 14
    startSec: 445.85
  - text: God often keeps us company through other people. Who could walk some of this way with you?
    pauseSec: 16
    startSec: 473.98
  - text: And what is one small step, the next stone within reach?
    pauseSec: 16
    startSec: 503.22
  - text: Let us pray.
    startSec: 530.45
  - text: God, I would not have chosen these waters. You know how tired I am.
    startSec: 533.53
  - text: When I cannot feel the bottom, hold on to me. When I cannot pray, stay anyway.
    startSec: 541.67
  - text: Send me the help I need, and give me grace to take it. Amen.
    pauseSec: 14
    startSec: 551.87
  - text: Feel the floor again. Move your fingers, and look around the room.
    pauseSec: 6
    startSec: 577.92
  - text: You only have to take today’s step. He is coming with you.
    startSec: 592.73
