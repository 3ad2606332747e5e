id: nothing-can-separate
title: Nothing Can Separate
summary: Rest in a love that does not let go.
theme: general
durationSec: 300
scriptureRef: Romans 8:38-39
scriptureText: "For I am persuaded that neither death, nor life, nor angels, nor principalities, nor things present, nor things to come, nor powers, nor height, nor depth, nor any other created thing will be able to separate us from God’s love which is in Christ Jesus our Lord."
published: true
audio: nothing-can-separate.m4a
script:
  - text: You may feel near to God today, or very far away. Begin from wherever you are.
    pauseSec: 6
    startSec: 1
  - text: Lay a hand over your heart, if that feels comfortable.
    pauseSec: 5
    startSec: 18.05
  - text: Breathe in beneath your hand.
    pauseSec: 3
    startSec: 27.74
  - text: Breathe out, and let your chest soften.
    pauseSec: 10
    startSec: 32.81
  - text: Paul had known hunger, danger, and prison. This was his conclusion.
    startSec: 52.03
  - text: “For I am persuaded that neither death, nor life, nor angels, nor principalities,”
    startSec: 60.8
  - text: “nor things present, nor things to come, nor powers, nor height, nor depth, nor any other created thing”
    startSec: 71.11
  - text: “will be able to separate us from God’s love which is in Christ Jesus our Lord.”
    pauseSec: 9
    startSec: 83.74
  - text: He searches the whole universe for something stronger than this love, and finds nothing.
    pauseSec: 6
    startSec: 103.4
  - text: “Nor things present.”
    startSec: 118.93
  - text: Think of what you are facing now. Add it to his list, and say, not even this.
    pauseSec: 14
    startSec: 122.25
  - text: “Nor things to come.”
    startSec: 152.4
  - text: Think of what might be ahead. Say again, not even this.
    pauseSec: 14
    startSec: 155.79
  - text: “Nor depth.”
    startSec: 183.9
  - text: Think of your lowest place, the one you rarely speak about. Not even this.
    pauseSec: 14
    startSec: 186.66
  - text: Feelings come and go, like clouds across a mountain. His love in Christ stays where it is.
    pauseSec: 6
    startSec: 216.22
  - text: For a few breaths, do nothing but be loved.
    pauseSec: 18
    startSec: 234.37
  - text: God, when I am not persuaded, be patient with me.
    startSec: 266.51
  - text: Let your love reach the parts of me that still expect to be left. Through Jesus Christ, Amen.
    pauseSec: 7
    startSec: 272.74
  - text: Lower your hand. Wherever you go next, you will be within his love.
    startSec: 291.78
