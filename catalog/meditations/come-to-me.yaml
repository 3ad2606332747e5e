id: come-to-me
title: Come to Me
summary: Rest for the weary and burdened.
theme: general
durationSec: 180
scriptureRef: Matthew 11:28-30
scriptureText: "Come to me, all you who labor and are heavily burdened, and I will give you rest. Take my yoke upon you, and learn from me, for I am gentle and humble in heart; and you will find rest for your souls. For my yoke is easy, and my burden is light."
published: true
audio: come-to-me.m4a
script:
  - text: Sit the way you would after a long walk. Let everything be heavy.
    pauseSec: 5
    startSec: 1
  - text: Fill your lungs.
    pauseSec: 3
    startSec: 11.25
  - text: And let the air out with a sigh.
    pauseSec: 6
    startSec: 15.33
  - text: Hear this invitation from Jesus.
    startSec: 28.3
  - text: “Come to me, all you who labor and are heavily burdened, and I will give you rest.”
    startSec: 32.58
  - text: “Take my yoke upon you, and learn from me, for I am gentle and humble in heart;”
    startSec: 40.99
  - text: “and you will find rest for your souls. For my yoke is easy, and my burden is light.”
    pauseSec: 7
    startSec: 49.79
  - text: Being tired is all it takes to be invited. What has worn you out?
    pauseSec: 12
    startSec: 70.28
  - text: Bring it to him, and notice how he receives you.
    startSec: 97.93
  - text: “I am gentle and humble in heart.”
    pauseSec: 6
    startSec: 103.83
  - text: He is not impatient with you. Stay a while in his gentleness.
    pauseSec: 14
    startSec: 116.86
  - text: Jesus, here I am. Lift off what you never asked me to carry.
    startSec: 147.81
  - text: Walk beside me under the rest, and teach me your pace. Amen.
    pauseSec: 6
    startSec: 155.45
  - text: The invitation stays open. Come back as often as you need.
    startSec: 172.81
