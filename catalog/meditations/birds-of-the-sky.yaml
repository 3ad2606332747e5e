id: birds-of-the-sky
title: Birds of the Sky
summary: For worries about having enough.
theme: anxiety
durationSec: 180
scriptureRef: Matthew 6:26
scriptureText: "See the birds of the sky, that they don’t sow, neither do they reap, nor gather into barns. Your heavenly Father feeds them. Aren’t you of much more value than they?"
published: true
audio: birds-of-the-sky.m4a
script:
  - text: Lift your eyes for a moment. If there is a window, look out as far as you can.
    pauseSec: 6
    startSec: 1
  - text: Take an easy breath in.
    pauseSec: 3
    startSec: 17.98
  - text: And a longer breath out.
    pauseSec: 6
    startSec: 22.59
  - text: Jesus spoke to people who worried about food and clothing. He pointed upward.
    startSec: 33.86
  - text: “See the birds of the sky, that they don’t sow, neither do they reap, nor gather into barns.”
    startSec: 42.34
  - text: “Your heavenly Father feeds them. Aren’t you of much more value than they?”
    pauseSec: 7
    startSec: 52.76
  - text: Picture one small bird on a branch. It has no plan for next year. It is seen, and it is fed.
    pauseSec: 10
    startSec: 70.1
  - text: Now name the thing you fear will run out. It may be money, or time, or strength.
    pauseSec: 10
    startSec: 95.69
  - text: That need is real, and your Father knows about it. Hear what Jesus says of you.
    startSec: 119.24
  - text: “Of much more value.”
    pauseSec: 12
    startSec: 128.43
  - text: Father, you notice every sparrow. Thank you for noticing me.
    startSec: 149.13
  - text: Give me what I need for this day, and the humility to accept help. Amen.
    pauseSec: 6
    startSec: 156.32
  - text: When you next see a bird, let it remind you whose you are.
    startSec: 173.18
