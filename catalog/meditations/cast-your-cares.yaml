id: cast-your-cares
title: Cast Your Cares
summary: Hand your worries to God, one by one.
theme: anxiety
durationSec: 300
scriptureRef: 1 Peter 5:7
scriptureText: "casting all your worries on him, because he cares for you."
published: true
audio: cast-your-cares.m4a
script:
  - text: Welcome. You do not need to be calm to begin. Come as you are.
    pauseSec: 4
    startSec: 1
  - text: Let the chair or the floor take your weight. Rest your hands in your lap.
    pauseSec: 6
    startSec: 11.77
  - text: Breathe in slowly.
    pauseSec: 3
    startSec: 26.02
  - text: And let the breath go, a little longer than it came.
    pauseSec: 5
    startSec: 30.34
  - text: Again, breathe in.
    pauseSec: 3
    startSec: 39.72
  - text: And out, letting your shoulders drop.
    pauseSec: 8
    startSec: 43.96
  - text: Peter wrote to Christians who were scattered and suffering. He urged them to entrust themselves to God,
    startSec: 58.44
  - text: “casting all your worries on him, because he cares for you.”
    pauseSec: 8
    startSec: 68.21
  - text: Peter had been a fisherman. He knew that to cast a net, you have to let it leave your hands.
    pauseSec: 5
    startSec: 84.15
  - text: Curl your fingers into loose fists. Think of one worry you have been holding today.
    pauseSec: 10
    startSec: 97.07
  - text: Give it a simple name. You do not have to explain it or solve it.
    pauseSec: 10
    startSec: 118.08
  - text: Now, as you breathe out, open your hands. Tell God, this is yours to carry.
    pauseSec: 12
    startSec: 137.81
  - text: If there is another, do the same. Hold it, name it, and open your hands.
    pauseSec: 16
    startSec: 163.02
  - text: A worry may come straight back. That is no failure. You can give it to him as often as it returns.
    pauseSec: 7
    startSec: 194.53
  - text: Now listen to the reason Peter gives.
    startSec: 213.67
  - text: “He cares for you.”
    pauseSec: 8
    startSec: 218.13
  - text: You matter to him more than any task on your list. Stay with that for a few breaths.
    pauseSec: 16
    startSec: 230.8
  - text: Father, you have heard what weighs on me. I place it in your hands.
    startSec: 260.39
  - text: Show me the part that is mine to do, and help me leave the rest with you.
    startSec: 268.04
  - text: Thank you for caring about me. Amen.
    pauseSec: 7
    startSec: 275.41
  - text: Notice your open hands. When you are ready, go on with your day, a little less alone.
    startSec: 289.48
