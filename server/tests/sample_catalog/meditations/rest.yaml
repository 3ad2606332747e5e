id: rest
title: Rest
summary: Five seconds of rest.
theme: sleep
durationSec: 5
scriptureRef: Sample 4:8
scriptureText: The focus.
published: true
audio: rest.m4a
script:
  - text: Breathe in.
    startSec: 0.5
    pauseSec: 1
  - text: Breathe out.
    startSec: 3
