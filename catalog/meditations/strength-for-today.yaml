id: strength-for-today
title: Strength for Today
summary: For mornings when you wake up tired.
theme: morning
durationSec: 600
scriptureRef: Isaiah 40:29-31
scriptureText: "He gives power to the weak. He increases the strength of him who has no might. Even the youths faint and get weary, and the young men utterly fall; but those who wait for Yahweh will renew their strength. They will mount up with wings like eagles. They will run, and not be weary. They will walk, and not faint."
published: true
audio: strength-for-today.m4a
script:
  - text: Good morning. You may have come rested, or you may be tired already. There is room for either.
    pauseSec: 5
    startSec: 1
  - text: Sit so that your back is supported. Let your hands lie still.
    pauseSec: 7
    startSec: 15.36
  - text: Notice your body waking up. Your feet, your legs, the length of your spine.
    pauseSec: 10
    startSec: 31.62
  - text: If something aches, give it a moment of kind attention.
    pauseSec: 10
    startSec: 54.84
  - text: Now breathe in, low and slow.
    pauseSec: 3
    startSec: 74.45
  - text: And breathe out.
    pauseSec: 5
    startSec: 80.33
  - text: Breathe in, and grow a little taller.
    pauseSec: 3
    startSec: 86.44
  - text: Breathe out, and stay soft.
    pauseSec: 5
    startSec: 92.58
  - text: Go on in your own rhythm. Each breath arrives as a gift.
    pauseSec: 18
    startSec: 100.4
  - text: Isaiah spoke to weary people who thought that God had overlooked them. Listen to his answer.
    startSec: 133.03
  - text: “He gives power to the weak. He increases the strength of him who has no might.”
    startSec: 142.19
  - text: “Even the youths faint and get weary, and the young men utterly fall;”
    startSec: 150.19
  - text: “but those who wait for Yahweh will renew their strength. They will mount up with wings like eagles.”
    startSec: 157.02
  - text: “They will run, and not be weary. They will walk, and not faint.”
    pauseSec: 12
    startSec: 166.13
  - text: Even the young and the strong wear out. Having limits is part of being human.
    pauseSec: 7
    startSec: 191.72
  - text: How much strength do you really have this morning? Tell God the truth about it.
    pauseSec: 16
    startSec: 208.45
  - text: Where have you been pretending to have more?
    pauseSec: 16
    startSec: 238.63
  - text: Hear who it is that he helps.
    startSec: 265.74
  - text: “He gives power to the weak.”
    pauseSec: 12
    startSec: 269.64
  - text: All that these people do is wait. They turn toward God, and expect him to be faithful.
    pauseSec: 5
    startSec: 289.57
  - text: Let us practice that now. As you breathe in, pray, I wait for you.
    pauseSec: 3
    startSec: 302.18
  - text: As you breathe out, pray, you are my strength.
    pauseSec: 22
    startSec: 312.04
  - text: Your list of tasks may be calling. Let it stand a while longer, and return to waiting.
    pauseSec: 22
    startSec: 349.38
  - text: Picture an eagle high above a valley. Its wings are open and almost still. The rising air carries it.
    pauseSec: 16
    startSec: 390.88
  - text: Some days feel like flying. But the passage ends with something more ordinary.
    startSec: 424.52
  - text: “They will walk, and not faint.”
    pauseSec: 8
    startSec: 432.81
  - text: Walk through today in your mind. Begin with the morning, and ask for strength for that much.
    pauseSec: 16
    startSec: 448.06
  - text: Move on to the afternoon, when your energy dips. God will be there too.
    pauseSec: 16
    startSec: 480.3
  - text: And the evening. See yourself laying the work down, finished or not.
    pauseSec: 14
    startSec: 511.46
  - text: Everlasting God, you never grow tired, and you never grow tired of me.
    startSec: 539.31
  - text: Give me enough for the next task, and the wisdom to stop when I need to.
    startSec: 547.9
  - text: Show me someone else who is weary, and let me be gentle with them. Amen.
    pauseSec: 12
    startSec: 555.27
  - text: Stretch your arms, and take a fuller breath.
    pauseSec: 6
    startSec: 580.58
  - text: Go at a walking pace. That is enough for today.
    startSec: 593.5
