# Journal prompts. Categories: scripture, gratitude, growth, journey.
# Devotionals and saved journal entries refer to a prompt by id, so never reuse an id.

- id: scripture-01
  category: scripture
  text: "Which word or phrase from your reading is staying with you, and why that one?"

- id: scripture-02
  category: scripture
  text: "Rewrite a verse you love as a prayer in your own everyday words."

- id: scripture-03
  category: scripture
  text: "What has Scripture shown you about God’s character that you need to remember today?"

- id: scripture-04
  category: scripture
  text: "Which promise of God is hardest for you to believe just now?"

- id: scripture-05
  category: scripture
  text: "Step into a Bible scene you know well. Where are you standing, and what do you notice?"

- id: scripture-06
  category: scripture
  text: "Which person in the Bible would best understand the week you are having?"

- id: scripture-07
  category: scripture
  text: "What question would you like to ask God about something you have read?"

- id: scripture-08
  category: scripture
  text: "If you took one teaching of Jesus at his word today, what would you do first?"

- id: scripture-09
  category: scripture
  text: "Shepherd, rock, father, light: which picture of God do you need most today?"

- id: scripture-10
  category: scripture
  text: "Write four lines of your own psalm, beginning exactly where you are."

- id: scripture-11
  category: scripture
  text: "Jesus asked people what they wanted him to do for them. How would you answer?"

- id: scripture-12
  category: scripture
  text: "Which verse would you like to have by heart for a sleepless night, and why?"

- id: scripture-13
  category: scripture
  text: "When has a passage of Scripture unsettled you in a way you needed?"

- id: scripture-14
  category: scripture
  text: "Who comes to mind as you read today, and what would you like them to hear?"

- id: scripture-15
  category: scripture
  text: "What do you notice about the way Jesus treats people whom others overlook?"

- id: scripture-16
  category: scripture
  text: "When you picture the cross, what do you want to say to Jesus?"

- id: scripture-17
  category: scripture
  text: "What difference does it make to this ordinary day that Jesus is risen?"

- id: scripture-18
  category: scripture
  text: "God came to us as a child. What does that tell you about how he draws near?"

- id: scripture-19
  category: scripture
  text: "Which line of the Lord’s Prayer do you need to linger over today?"

- id: scripture-20
  category: scripture
  text: "The psalms make room for complaint. What would you say to God if you stopped being polite?"

- id: scripture-21
  category: scripture
  text: "Where in your life would you welcome the help of the Holy Spirit?"

- id: scripture-22
  category: scripture
  text: "The prophets speak up for people treated unfairly. Who near you needs someone to speak up?"

- id: scripture-23
  category: scripture
  text: "Which piece of the Bible’s wisdom have you found true by living it?"

- id: scripture-24
  category: scripture
  text: "Scripture calls you a child of God. What would change today if you felt sure of it?"

- id: scripture-25
  category: scripture
  text: "God promises to make all things new. What do you most long to see mended?"

- id: scripture-26
  category: scripture
  text: "Which of Jesus’ parables do you find yourself in, and which part are you playing?"

- id: scripture-27
  category: scripture
  text: "What have you assumed about God that Scripture is gently correcting?"

- id: scripture-28
  category: scripture
  text: "If someone asked who Jesus is to you, what would you say in three sentences?"

- id: scripture-29
  category: scripture
  text: "Write a blessing for someone you love, borrowing words from Scripture if you like."

- id: scripture-30
  category: scripture
  text: "What about God is too big for you to understand, and how does it feel to say so?"

- id: gratitude-01
  category: gratitude
  text: "Name three small things from the past day that you would miss if they were gone."

- id: gratitude-02
  category: gratitude
  text: "Who has been kind to you lately, and what exactly did they do?"

- id: gratitude-03
  category: gratitude
  text: "What in the natural world last made you stop and look?"

- id: gratitude-04
  category: gratitude
  text: "Describe a meal you were thankful for, and the hands that brought it to you."

- id: gratitude-05
  category: gratitude
  text: "When did you have just enough, just in time?"

- id: gratitude-06
  category: gratitude
  text: "Which prayer has been answered so quietly that you nearly forgot to say thank you?"

- id: gratitude-07
  category: gratitude
  text: "What did your body let you do or feel today that you can thank God for?"

- id: gratitude-08
  category: gratitude
  text: "Think of a time you were forgiven. What did it set you free to do?"

- id: gratitude-09
  category: gratitude
  text: "Which friend has stayed when staying was not easy? Write them a few lines of thanks."

- id: gratitude-10
  category: gratitude
  text: "What corner of your home gives you rest, and what do you love about it?"

- id: gratitude-11
  category: gratitude
  text: "What made you laugh or smile most recently?"

- id: gratitude-12
  category: gratitude
  text: "Whose unnoticed work made your day easier?"

- id: gratitude-13
  category: gratitude
  text: "Which song or hymn says thank you better than you can, and where does it take you?"

- id: gratitude-14
  category: gratitude
  text: "What good thing have you been given that you could never have earned?"

- id: gratitude-15
  category: gratitude
  text: "Even in a hard week, what has held steady?"

- id: gratitude-16
  category: gratitude
  text: "Who prays for you, or once did? Thank God for them by name."

- id: gratitude-17
  category: gratitude
  text: "What part of your daily work, paid or unpaid, are you glad you get to do?"

- id: gratitude-18
  category: gratitude
  text: "When did someone make room for you at their table or in their life?"

- id: gratitude-19
  category: gratitude
  text: "What do you have today that you once only hoped for?"

- id: gratitude-20
  category: gratitude
  text: "Praise God for one thing about who he is, without asking for anything."

- id: gratitude-21
  category: gratitude
  text: "What have you received from other Christians that you could not have found alone?"

- id: gratitude-22
  category: gratitude
  text: "Recall a moment of real peace. Where were you, and what could you hear?"

- id: gratitude-23
  category: gratitude
  text: "Who has been patient with you while you were learning?"

- id: gratitude-24
  category: gratitude
  text: "What is one fresh mercy you have noticed since waking up?"

- id: gratitude-25
  category: gratitude
  text: "Which ability of yours do you most enjoy using for someone else?"

- id: gratitude-26
  category: gratitude
  text: "Whose words gave you courage when you needed it, and what did they say?"

- id: gratitude-27
  category: gratitude
  text: "Think of someone you miss. What did they give you that you still carry?"

- id: gratitude-28
  category: gratitude
  text: "What has a child, or someone much older than you, helped you to see?"

- id: gratitude-29
  category: gratitude
  text: "When has giving something away left you glad?"

- id: gratitude-30
  category: gratitude
  text: "What good news, your own or someone else’s, deserves a small celebration?"

- id: growth-01
  category: growth
  text: "What worry keeps coming back, and what would you like to tell God about it?"

- id: growth-02
  category: growth
  text: "Where are you being asked to wait, and what makes the waiting hard?"

- id: growth-03
  category: growth
  text: "Is there someone you are struggling to forgive? Tell God where things honestly stand."

- id: growth-04
  category: growth
  text: "What do you need to confess, knowing that God meets you with mercy?"

- id: growth-05
  category: growth
  text: "What is one small thing you would do this week if you were a little less afraid?"

- id: growth-06
  category: growth
  text: "What are you trying to control that you could place in God’s hands for today?"

- id: growth-07
  category: growth
  text: "What makes it hard for you to stop and rest?"

- id: growth-08
  category: growth
  text: "Think back over your words yesterday. Which would you repeat, and which would you take back?"

- id: growth-09
  category: growth
  text: "Who needs you to listen without trying to fix anything?"

- id: growth-10
  category: growth
  text: "Where does comparing yourself with others steal your joy?"

- id: growth-11
  category: growth
  text: "What would enough look like for you in money, time or things?"

- id: growth-12
  category: growth
  text: "What could you share this week that would cost you a little and help someone a lot?"

- id: growth-13
  category: growth
  text: "Who is hard for you to love just now, and what good could you ask God to give them?"

- id: growth-14
  category: growth
  text: "What help do you need that you have not yet asked for?"

- id: growth-15
  category: growth
  text: "When you last felt angry, what were you trying to protect?"

- id: growth-16
  category: growth
  text: "Which small habit draws you closer to God, and where could it fit in your day?"

- id: growth-17
  category: growth
  text: "What pulls hardest at your attention when you try to be still?"

- id: growth-18
  category: growth
  text: "Where could you quietly serve someone without needing the credit?"

- id: growth-19
  category: growth
  text: "What truth do you need to tell, and how could you tell it kindly?"

- id: growth-20
  category: growth
  text: "How do you speak to yourself after a mistake, and how might Jesus speak to you instead?"

- id: growth-21
  category: growth
  text: "Whose approval are you working hardest for, and what is it costing you?"

- id: growth-22
  category: growth
  text: "When are you most easily tempted, and what helps you choose well?"

- id: growth-23
  category: growth
  text: "Which strained relationship could use one small step toward peace?"

- id: growth-24
  category: growth
  text: "Who is on the edge of your circle, and how could you welcome them in?"

- id: growth-25
  category: growth
  text: "What good thing are you tired of doing, and what would help you keep going?"

- id: growth-26
  category: growth
  text: "Which ordinary task could you offer to God as a prayer today?"

- id: growth-27
  category: growth
  text: "What good thing have you been putting off, and what is its first step?"

- id: growth-28
  category: growth
  text: "Which weakness do you try to hide, and what would it mean to let God meet you there?"

- id: growth-29
  category: growth
  text: "Who could use a word of encouragement from you, and what would you say?"

- id: growth-30
  category: growth
  text: "If your week showed what you treasure most, what would it say?"

- id: journey-01
  category: journey
  text: "When did God first become more than a word to you?"

- id: journey-02
  category: journey
  text: "Who showed you what faith looks like, and what do you remember about them?"

- id: journey-03
  category: journey
  text: "Look back on a hard stretch of your life. Where can you now see that you were not alone?"

- id: journey-04
  category: journey
  text: "What is beginning in your life, and what do you hope God will do in it?"

- id: journey-05
  category: journey
  text: "What is ending, and what would you like to say before you let it go?"

- id: journey-06
  category: journey
  text: "What decision lies ahead of you, and what do you already know about the next step?"

- id: journey-07
  category: journey
  text: "When has God seemed silent, and what kept you going?"

- id: journey-08
  category: journey
  text: "Which doubt have you been carrying that you could put into words here?"

- id: journey-09
  category: journey
  text: "What loss are you still grieving? Tell God about it, as slowly as you need."

- id: journey-10
  category: journey
  text: "Describe a time you wandered from God. What drew you home?"

- id: journey-11
  category: journey
  text: "When did a change of plans lead you somewhere you are now glad to be?"

- id: journey-12
  category: journey
  text: "Where have you felt closest to God? Describe the place."

- id: journey-13
  category: journey
  text: "How has the way you pray changed over the years?"

- id: journey-14
  category: journey
  text: "What would you tell your younger self about God’s love?"

- id: journey-15
  category: journey
  text: "If your life with God were a landscape today, what would it look like?"

- id: journey-16
  category: journey
  text: "What do you sense God may be inviting you to do with this part of your life?"

- id: journey-17
  category: journey
  text: "Who is walking beside you in faith, and how do you help each other along?"

- id: journey-18
  category: journey
  text: "What do you hope to pass on to those who come after you?"

- id: journey-19
  category: journey
  text: "When did you step out without knowing how things would go, and what did you learn?"

- id: journey-20
  category: journey
  text: "Which moment of God’s faithfulness do you never want to forget? Set it down here."

- id: journey-21
  category: journey
  text: "What has been growing in you so slowly that you are only now noticing it?"

- id: journey-22
  category: journey
  text: "When have you been given a second chance, and what did you do with it?"

- id: journey-23
  category: journey
  text: "What are you still hoping for, even after a long time?"

- id: journey-24
  category: journey
  text: "When have you felt like an outsider, and what helped you to belong?"

- id: journey-25
  category: journey
  text: "How has something painful in your past helped you to comfort someone else?"

- id: journey-26
  category: journey
  text: "Which part of your story do you find hardest to believe God can use?"

- id: journey-27
  category: journey
  text: "When have you felt fully known and still loved?"

- id: journey-28
  category: journey
  text: "Where have you seen a little light in a dark time?"

- id: journey-29
  category: journey
  text: "What have you had to leave behind in order to follow Jesus?"

- id: journey-30
  category: journey
  text: "Write a short prayer for the person you will be a year from now."
