<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Stillbrook</string>
    <string name="meditate">Meditate</string>
    <string name="breathe">Breathe</string>
    <string name="length">Length</string>
    <string name="minutes">%d min</string>
    <string name="inhale">In</string>
    <string name="hold">Hold</string>
    <string name="exhale">Out</string>
    <string name="end_session">End · %s</string>
    <string name="completed">Go in peace</string>
    <string name="ended_early">Every breath counts</string>
    <string name="done">Done</string>
    <string name="session_channel">Session in progress</string>
</resources>
