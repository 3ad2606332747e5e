# Trusting in the dark
- date: 10-01
  title: Brought Outside to Count
  passageRef: Genesis 15:3-6
  passageText: "Abram said, “Behold, you have given no children to me: and, behold, one born in my house is my heir.” Behold, Yahweh’s word came to him, saying, “This man will not be your heir, but he who will come out of your own body will be your heir.” Yahweh brought him outside, and said, “Look now toward the sky, and count the stars, if you are able to count them.” He said to Abram, “So your offspring will be.” He believed in Yahweh, who credited it to him for righteousness."
  reflection: |
    Abram has heard the promise before, and this time he answers back. Years have passed since he left home on God’s word. He has flocks and servants and a recent victory to his name, but no child, and he has already worked out who will inherit it all. His complaint is blunt: “you have given no children to me.”

    God takes no offense. He repeats the promise, and then he gets the man out of his tent. Under the open sky Abram is asked to start a count that nobody could finish. When he goes back inside, the tent will be as empty as it was before, and it will stay that way for years. Yet somewhere during the counting, he decides that the one who made all those stars can be believed, and God credits that trust as righteousness.

    Disappointment tends to keep us indoors, going over the same few facts. The facts may be perfectly accurate, as Abram’s were. You have no guarantee of the particular gift he was given, but you do have his God, who can hear a complaint to the end and then show you how much lies outside it.
  actionStep: >-
    Step outside and start counting something you can’t finish: stars, leaves, or bricks. When you lose count, tell God plainly what you are still waiting for.
  promptId: journey-23

- date: 10-02
  title: Evidence for a Sleepless Night
  passageRef: Psalm 77:9-14
  passageText: "“Has God forgotten to be gracious? Has he, in anger, withheld his compassion?” Then I thought, “I will appeal to this: the years of the right hand of the Most High.” I will remember Yah’s deeds; for I will remember your wonders of old. I will also meditate on all your work, and consider your doings. Your way, God, is in the sanctuary. What god is great like God? You are the God who does wonders. You have made your strength known among the peoples."
  reflection: |
    “Has God forgotten to be gracious?” Someone asked that in the middle of the night, too troubled to sleep or even to speak, and the question was kept for others to pray. It comes near the end of a run of questions, each bleaker than the last. No voice from heaven interrupts with an answer.

    What changes is where the psalmist looks for evidence. So far he has been consulting tonight, and tonight says that God is gone. Now he makes an appeal, as you might to a higher court, and calls the years as witnesses. The rest of the psalm recalls the crossing of the sea, when God led his people through deep water and left no footprints. Even at the great rescue, then, God himself could not be seen.

    You can hear the effect in the grammar. He begins by talking about God and ends up talking to him: “You are the God who does wonders.” When your own memory comes up empty, do as he did and borrow an older one. The sea crossing happened long before he was born, and he still counted it as his.
  actionStep: >-
    Finish this sentence aloud three times, from your own life or from the Bible: “God, I remember when you…”
  promptId: journey-20

- date: 10-03
  title: No Figs, No Flocks, Yet
  passageRef: Habakkuk 3:17-18
  passageText: "For though the fig tree doesn’t flourish, nor fruit be in the vines; the labor of the olive fails, the fields yield no food; the flocks are cut off from the fold, and there is no herd in the stalls: yet I will rejoice in Yahweh. I will be joyful in the God of my salvation!"
  reflection: |
    Habakkuk walks through a ruined farm in his mind and checks every corner. The fig tree is bare, and so are the vines. The olives have failed. There is no grain in the field, and when he reaches the pens and stalls, nothing stirs. For people who lived off the land, this is the loss of this year’s food and next year’s living together.

    He has reason to imagine it. God has told him that an invading army is coming, and one verse earlier he admits that the news makes his whole body tremble. He has spent much of his short book arguing. So when he says, “yet I will rejoice in Yahweh,” the words come from a frightened man who has counted the possible losses and found one thing that no army can carry off.

    Joy of this kind can share a body with a knotted stomach. It makes no claim that the empty stalls are good. If you are facing a real loss, you may list it as thoroughly as the prophet did, and take as long as you need to arrive at his next word.
  actionStep: >-
    Make a two-line prayer of your own. Start the first line with “Though” and name what is hard. Start the second with “Yet” and name something true of God.
  promptId: gratitude-15

- date: 10-04
  title: Peter Stays Anyway
  passageRef: John 6:66-69
  passageText: "At this, many of his disciples went back, and walked no more with him. Jesus said therefore to the twelve, “You don’t also want to go away, do you?” Simon Peter answered him, “Lord, to whom would we go? You have the words of eternal life. We have come to believe and know that you are the Christ, the Son of the living God.”"
  reflection: |
    The day before, the crowd had wanted to make Jesus king. He had fed thousands of them on a hillside. Then he began to speak of himself as the bread from heaven, in words so hard to accept that even his followers started drifting home. Jesus watches them leave, turns to the twelve, and asks whether they want to go too. He leaves the door open.

    Peter makes no claim to have understood the sermon. Very likely he was as baffled as the people walking away. His reply sounds like that of a man who has actually thought about the alternatives: “Lord, to whom would we go?” He has heard this voice for long enough to know that it brings him life, and he will not give up what he knows on account of what he can’t yet follow.

    There may be a teaching you can’t make sense of, or a friend whose departure from the faith has shaken you. Jesus can bear to have that said aloud. Staying with him sometimes feels less like triumph than like Peter’s shrug, and it is real faith all the same.
  actionStep: >-
    Tell Jesus one thing you do not understand. Then tell him one reason you are still here.
  promptId: journey-08

- date: 10-05
  title: North, South, East, and West
  passageRef: Job 23:8-10
  passageText: "If I go east, he is not there; if west, I can’t find him; He works to the north, but I can’t see him. He turns south, but I can’t catch a glimpse of him. But he knows the way that I take. When he has tried me, I will come out like gold."
  reflection: |
    Job has searched every point of the compass for God and come back with nothing. He has buried his children and lost his health, and his friends keep suggesting that he must have done something to deserve it. All he wants is a hearing. If he could find where God lives, he would go and lay out his case. But whichever way he turns, he cannot catch so much as a glimpse.

    Then the sentence swings around: “But he knows the way that I take.” Job has lost track of God, and it occurs to him that God has not lost track of Job. When he speaks of coming out like gold, he is insisting, against his friends, that a fair test will show he was genuine all along. The moment is brief. A few lines later he is terrified again.

    The opening of the book has already told us that Job is right, and that God speaks of him with pride. So a sense of God’s absence is no proof of God’s displeasure. You can be unable to find him today and still be known, down to the road you are on.
  actionStep: >-
    Stand and face each of the four directions in turn. At each one, say, “You know the way that I take.”
  promptId: journey-07

- date: 10-06
  title: When, Not If
  passageRef: Psalm 56:3-4
  passageText: "When I am afraid, I will put my trust in you. In God, I praise his word. In God, I put my trust. I will not be afraid. What can flesh do to me?"
  reflection: |
    Two verses are enough for David to say both “I am afraid” and “I will not be afraid.” He sees no need to go back and cross out the first. The heading of this psalm places it in Gath, where the Philistines had seized him. Gath was Goliath’s hometown, and David had gone there alone, running from Saul. Fear was a sensible response.

    His prayer begins with the word “When.” He expects to be frightened again, so he decides ahead of time what he will do about it, much as a household agrees where to meet in case of fire. Fear will be his signal to turn toward God and go over what God has said. As for what people can do to him, he knows they can do plenty; the psalm lists it. They cannot undo God’s word.

    A few verses on, after more trouble, David has to say nearly the same lines again. That should encourage anyone whose anxiety returns ten minutes after praying. Needing to repeat a prayer does not mean that it failed. This one was built to be used over and over.
  actionStep: >-
    Learn the first sentence of today’s passage by heart. Say it five times now, so that it is ready when you need it.
  promptId: scripture-12

- date: 10-07
  title: Nothing on the List
  passageRef: Romans 8:35-39
  passageText: "Who shall separate us from the love of Christ? Could oppression, or anguish, or persecution, or famine, or nakedness, or peril, or sword? Even as it is written, “For your sake we are killed all day long. We were accounted as sheep for the slaughter.” No, in all these things, we are more than conquerors through him who loved us. For I am persuaded that neither death, nor life, nor angels, nor principalities, nor things present, nor things to come, nor powers, nor height, nor depth, nor any other created thing will be able to separate us from God’s love which is in Christ Jesus our Lord."
  reflection: |
    Paul’s list of troubles reads like his own travel diary. He had been hungry, cold, beaten, and in danger on the road, and he knew what such things whisper to a person: if God loved you, this would not be happening. So he lines them up and puts the question directly. Can any of these come between us and Christ?

    He never says that believers will be spared them. He even quotes a psalm in which faithful people protest that they are being treated like sheep for slaughter. The victory he describes takes place “in all these things,” while they are still going on. Then he widens the search, through death and life, the present and the future, up to the heights and down to the depths, looking for anything strong enough to pry us loose. He finds nothing, and in case he has missed something he adds “any other created thing.”

    That last phrase has room for whatever you were about to suggest. A diagnosis is covered, and so is a mind that won’t stop racing. All through the passage, the love that holds is Christ’s for you, which stays firm on days when your own grip is weak.
  actionStep: >-
    Read the last sentence of the passage aloud, and add your own greatest fear to Paul’s list before you reach the end.
  promptId: scripture-04

# Free in Christ
- date: 10-08
  title: I Know Their Sorrows
  passageRef: Exodus 3:7-8
  passageText: "Yahweh said, “I have surely seen the affliction of my people who are in Egypt, and have heard their cry because of their taskmasters, for I know their sorrows. I have come down to deliver them out of the hand of the Egyptians, and to bring them up out of that land to a good and large land, to a land flowing with milk and honey; to the place of the Canaanite, the Hittite, the Amorite, the Perizzite, the Hivite, and the Jebusite.”"
  reflection: |
    From the brickyards of Egypt, it must have looked as though heaven had noticed nothing. Generations had been born into forced labor and died in it. Now, far off in the wilderness, God speaks to a shepherd from a burning bush, and it turns out that he has seen all of it. He has heard the crying, and he knows exactly who caused it. He mentions the taskmasters.

    “I know their sorrows,” he says, and he calls these exhausted slaves “my people.” Pharaoh thinks they are his. God intends to settle that question, and he has somewhere in mind for them afterward, “a good and large land,” with space for people who have been hemmed in all their lives. The passage does not explain why the wait was so long. It does tell us whose side God takes when people are being crushed.

    If someone is mistreating you, God sees it, and wanting to get free is no failure of faith. And if you are the one standing safely at a distance, read on a little. Two verses after announcing that he has come down to deliver, God tells Moses that he is sending him.
  actionStep: >-
    Look at the label on something you are wearing. Pray for the people who made it, and for everyone who is forced to work without freedom or fair pay.
  promptId: scripture-22

- date: 10-09
  title: No Condemnation Now
  passageRef: Romans 8:1-4
  passageText: "There is therefore now no condemnation to those who are in Christ Jesus, who don’t walk according to the flesh, but according to the Spirit. For the law of the Spirit of life in Christ Jesus made me free from the law of sin and of death. For what the law couldn’t do, in that it was weak through the flesh, God did, sending his own Son in the likeness of sinful flesh and for sin, he condemned sin in the flesh; that the ordinance of the law might be fulfilled in us, who walk not after the flesh, but after the Spirit."
  reflection: |
    Just before these verses, Paul describes a misery most of us recognize: wanting to do right, doing the opposite, and being unable to explain it even to ourselves. He ends up calling himself wretched. To that exhausted person, the next chapter announces a verdict: “There is therefore now no condemnation to those who are in Christ Jesus.”

    The law was good, he explains, but it could only point the way; it could not supply the strength to walk there. So God did what the law could not. He sent his Son into our condition and passed sentence on sin itself, the thing that had been holding us captive. Then he gave his Spirit, so that a different way of living could actually begin.

    Many of us keep a private court in session long after this. We replay the evidence at night and suspect that feeling terrible is a form of holiness. It helps to ask where an accusing thought leads. The Spirit shows you something specific to confess or mend, and helps you do it. A voice that only says you are hopeless has no standing here.
  actionStep: >-
    Name one thing you keep accusing yourself of. Confess it if you need to, then read the first sentence of the passage aloud as God’s reply.
  promptId: growth-20

- date: 10-10
  title: Today, in Nazareth
  passageRef: Luke 4:17-21
  passageText: "The book of the prophet Isaiah was handed to him. He opened the book, and found the place where it was written, “The Spirit of the Lord is on me, because he has anointed me to preach good news to the poor. He has sent me to heal the broken hearted, to proclaim release to the captives, recovering of sight to the blind, to deliver those who are crushed, and to proclaim the acceptable year of the Lord.” He closed the book, gave it back to the attendant, and sat down. The eyes of all in the synagogue were fastened on him. He began to tell them, “Today, this Scripture has been fulfilled in your hearing.”"
  reflection: |
    Nearly everyone in this synagogue had watched Jesus grow up. They knew his family, and they knew the reading too, a well-loved promise from Isaiah about the day when God would set things right. He stands, finds the place, and reads of good news for the poor, release for captives, sight for the blind. He hands back the scroll and sits down, as teachers did. Every eye follows him.

    His sermon begins with the one word they were not prepared for: “Today.” A promise can be comfortable so long as it stays in the future. Jesus says that this one has arrived, and that they are looking at it. The rest of Luke’s Gospel shows him working through the reading person by person, with a leper here, a bereaved mother there, a woman bent over for eighteen years.

    Look at who is named in his description of his own job. They are all people who have run short of something, or been shut in, or been broken. We often try to get those parts of our lives in order before we come to him, when they are the very parts he was sent for.
  actionStep: >-
    Read the words from Isaiah again and choose the phrase closest to your own need. Ask Jesus to do that work in you, beginning today.
  promptId: scripture-11

- date: 10-11
  title: He Remembers We Are Dust
  passageRef: Psalm 103:10-14
  passageText: "He has not dealt with us according to our sins, nor repaid us for our iniquities. For as the heavens are high above the earth, so great is his loving kindness toward those who fear him. As far as the east is from the west, so far has he removed our transgressions from us. Like a father has compassion on his children, so Yahweh has compassion on those who fear him. For he knows how we are made. He remembers that we are dust."
  reflection: |
    David is trying to measure mercy, and he keeps needing a longer ruler. For the size of God’s love he tries the distance from the ground to the sky. For how far our sins have been taken from us he tries east and west, which you could travel between forever without arriving. Behind these lines is Israel’s memory of the golden calf, when the people failed about as badly as possible and God declared himself merciful and slow to anger.

    After the huge distances, the picture shrinks to the size of a home. A good father knows how far small legs can walk, and he isn’t outraged when they give out. In the same way God “knows how we are made.” He was there when we were formed from the ground, and our limits have never come as news to him.

    We are the ones who forget. We plan our days as though we were made of iron, and then despise ourselves for being tired or for stumbling in the usual place. God takes the sin seriously enough to carry it far away, and he treats the frailty with compassion. Try to be no harsher with yourself than he is.
  actionStep: >-
    Stretch your arms as wide as is comfortable, one toward the east and one toward the west. Thank God for one particular sin that he has forgiven.
  promptId: gratitude-08

- date: 10-12
  title: What Freedom Is For
  passageRef: Galatians 5:13-14
  passageText: "For you, brothers, were called for freedom. Only don’t use your freedom for gain to the flesh, but through love be servants to one another. For the whole law is fulfilled in one word, in this: “You shall love your neighbor as yourself.”"
  reflection: |
    Paul has spent most of this letter fighting for the Galatians’ freedom, so it is startling to hear him tell them to become servants. Other teachers had been insisting that these Gentile believers must be circumcised in order to belong fully to God’s people. Paul will have none of it. They belong already, through Christ, and they have nothing left to prove.

    But what do people do with themselves once they have nothing to prove? They could simply please themselves, and the next verse suggests that some had taken to tearing at each other. Paul sees a better use for all that released energy: “through love be servants to one another.” The attention once spent on their own standing is now available for the person next door.

    The same chore can be done from two very different places. You can drive someone to an appointment because you are afraid of what they will think if you refuse, and come home resentful. Or you can know that you are loved, know that you could say no, and pick up the keys because they need a ride. Christ frees us for the second kind of trip.
  actionStep: >-
    Spend three minutes on a job that nobody expects of you, such as wiping a shared counter or sweeping a neighbor’s step. Let it go unmentioned.
  promptId: growth-18

- date: 10-13
  title: Swept Away Like Cloud
  passageRef: Isaiah 44:21-23
  passageText: "Remember these things, Jacob and Israel; for you are my servant. I have formed you. You are my servant. Israel, you will not be forgotten by me. I have blotted out, as a thick cloud, your transgressions, and, as a cloud, your sins. Return to me, for I have redeemed you. Sing, you heavens, for Yahweh has done it! Shout, you lower parts of the earth! Break out into singing, you mountains, O forest, all of your trees, for Yahweh has redeemed Jacob, and will glorify himself in Israel."
  reflection: |
    A thick bank of cloud can cover the whole sky at dawn and be gone by noon, leaving no mark on the blue. That, God tells his exiled people, is what he has done with their sins. They had assumed the overcast was permanent. They had lost their city through long unfaithfulness, and it seemed reasonable to think that God had put them out of his mind.

    The verses just before these poke fun at a man who carves a god from the same log he uses to cook his dinner. With the living God, the making runs the other way. “I have formed you,” he says, and he does not forget his own work. Then comes an invitation whose order matters: “Return to me, for I have redeemed you.” The rescue is offered as the reason for coming home. Even the forests are told to start singing before anyone has set out.

    If you have been away from prayer for a while, you may feel that you should put together a few good weeks before showing your face. You can skip the probation. The one calling you back has already cleared the way.
  actionStep: >-
    Breathe on a mirror or a window and watch the mist disappear. Then say, “Lord, I am coming back to you,” and stay with him for a minute.
  promptId: journey-10

- date: 10-14
  title: Why the Son Was Sent
  passageRef: John 3:16-17
  passageText: "For God so loved the world, that he gave his one and only Son, that whoever believes in him should not perish, but have eternal life. For God didn’t send his Son into the world to judge the world, but that the world should be saved through him."
  reflection: |
    These famous words follow a conversation held after dark. Nicodemus, a respected teacher, has come to Jesus with careful compliments and found himself out of his depth. Jesus reminds him of an old story, in which people dying of snakebite in the wilderness had only to look at what Moses lifted up, and they lived. The Son will be lifted up like that. And then we are told why.

    “For God so loved the world.” In John’s Gospel the world is seldom a lovely place. It is the human race with its back turned, failing to recognize its own maker. That is what God loved, and the love came first. Some of us carry a picture of a kind Jesus persuading a reluctant Father to put up with us, but here the whole rescue is the Father’s idea, and he gives what is dearest to him to carry it out.

    The second verse is quoted less often, and anxious hearts need it just as much. When you sense God coming close, you may brace as you would for an inspection. He has stated the purpose of the visit: “that the world should be saved through him.”
  actionStep: >-
    Read both verses slowly with your own name in place of “the world.” Read them once more with the name of someone you find hard to like.
  promptId: scripture-27

# Keeping on
- date: 10-15
  title: The Race Set Before You
  passageRef: Hebrews 12:1-3
  passageText: "Therefore let’s also, seeing we are surrounded by so great a cloud of witnesses, lay aside every weight and the sin which so easily entangles us, and let’s run with perseverance the race that is set before us, looking to Jesus, the author and perfecter of faith, who for the joy that was set before him endured the cross, despising its shame, and has sat down at the right hand of the throne of God. For consider him who has endured such contradiction of sinners against himself, that you don’t grow weary, fainting in your souls."
  reflection: |
    Hebrews was written to people who had started well and were now very tired. Some had been publicly insulted for their faith, some had lost property, and a few had stopped coming to meet with the others. The writer has just walked them past a long line of people who trusted God before them, Abraham and Sarah and Moses and Rahab. Now he pictures that whole company surrounding the track, each one proof that the course can be finished.

    His advice is what you would give a distance runner. First, carry less. He mentions sin, which tangles the feet, and also “every weight,” which may include harmless things that are simply too heavy to take this far. Second, watch where you look. The witnesses are an encouragement, but the eyes belong on Jesus, who ran through pain and disgrace with joy ahead of him, and who has now sat down.

    Nothing is said about speed, or about beating anyone. The race is the one “set before us,” and your stretch of it may have hills that a friend’s does not. On some days perseverance is a slow walk in the right direction.
  actionStep: >-
    Choose one needless weight, such as an alert on your phone or a task that can wait, and remove it from today.
  promptId: growth-10

- date: 10-16
  title: A Wall at Half Height
  passageRef: Nehemiah 4:6-9
  passageText: "So we built the wall; and all the wall was joined together to half its height: for the people had a mind to work. But when Sanballat, Tobiah, the Arabians, the Ammonites, and the Ashdodites heard that the repairing of the walls of Jerusalem went forward, and that the breaches began to be filled, they were very angry; and they all conspired together to come and fight against Jerusalem, and to cause confusion among us. But we made our prayer to our God, and set a watch against them day and night because of them."
  reflection: |
    Halfway is a hard place in any job. The excitement of starting has worn off, and the end is nowhere in sight. Nehemiah’s builders, among them goldsmiths and perfume makers with no training for it, have raised Jerusalem’s wall to half its height. Their neighbors used to joke that a fox could knock it over. Now that the gaps are closing, the jokes have turned into a plan of attack.

    Nehemiah reports the response in a single sentence: “But we made our prayer to our God, and set a watch against them day and night.” He feels no strain between the two halves. It doesn’t cross his mind that posting guards might show a lack of faith, or that having guards might make prayer unnecessary. The same people did both, and then went on hauling stone.

    Most of us lean one way. Some pray about a problem and leave the envelope unopened; others make five backup plans and never mention the matter to God. Think of the thing that is threatening your peace at present, and ask which half of Nehemiah’s sentence you have left out.
  actionStep: >-
    Pray for one minute about a problem you face. Then take one sensible precaution, such as setting a reminder or asking someone for advice.
  promptId: growth-01

- date: 10-17
  title: Tired of Doing Good
  passageRef: Galatians 6:9-10
  passageText: "Let’s not be weary in doing good, for we will reap in due season, if we don’t give up. So then, as we have opportunity, let’s do what is good toward all men, and especially toward those who are of the household of the faith."
  reflection: |
    Nobody warns you against growing weary of something unless it is wearying. Paul knows that doing good can wear a person down, and he includes himself: “Let’s not be weary.” He has just been urging the Galatians to restore those who stumble and to carry each other’s burdens. Work like that is repetitive, and it seldom comes with results you can point to.

    So he talks about farming. For a long while after sowing, a planted field looks exactly like an empty one. A farmer who judged by appearances in the third week might walk away from a perfectly good crop. The harvest comes “in due season,” on a date that God knows and we are not told. Meanwhile Paul keeps the task to a human size. We are to do good “as we have opportunity,” to whoever is actually within reach, starting with the family of faith.

    You may be caring for someone who cannot thank you, or being fair in a place where it earns you nothing. That seed is not lost. Remember, too, that you are part of the household Paul mentions. Letting someone else carry your load for an afternoon is one way of not giving up.
  actionStep: >-
    Message someone who has been doing the same good thing for a long time. Tell them what you have seen and that it matters.
  promptId: growth-25

- date: 10-18
  title: Smaller Than It Used to Be
  passageRef: Haggai 2:3-5
  passageText: "‘Who is left among you who saw this house in its former glory? How do you see it now? Isn’t it in your eyes as nothing? Yet now be strong, Zerubbabel,’ says Yahweh. ‘Be strong, Joshua, son of Jehozadak, the high priest. Be strong, all you people of the land,’ says Yahweh, ‘and work, for I am with you,’ says Yahweh of Armies. This is the word that I covenanted with you when you came out of Egypt, and my Spirit lived among you. ‘Don’t be afraid.’"
  reflection: |
    A few of the oldest people in the crowd could remember Solomon’s temple. They had seen the cedar and the gold as children, before Babylon burned it. Now, back from exile and less than a month into a fresh effort at rebuilding, they looked at the modest thing going up and felt their hearts sink. Probably they were too polite to say so.

    God says it for them: “Isn’t it in your eyes as nothing?” He doesn’t argue that it is really quite impressive. He lets the disappointment stand, and then speaks to the governor, the priest, and the people in turn, telling each to be strong, “and work, for I am with you.” What had made the old building glorious was his presence, and that had survived the fire. He had been with them as far back as Egypt, when they had no temple at all.

    It is hard to rebuild when you remember how things were. Your strength after an illness, your congregation, or your prayers may seem a poor copy of what you once had. You are allowed to miss the old house. God is at the building site, though, and he thinks this one worth working on.
  actionStep: >-
    Give four minutes to something you have neglected because it will never be as good as it was. Begin by saying, “You are with me in this.”
  promptId: journey-04

- date: 10-19
  title: The Widow Comes Again
  passageRef: Luke 18:1-5
  passageText: "He also spoke a parable to them that they must always pray, and not give up, saying, “There was a judge in a certain city who didn’t fear God, and didn’t respect man. A widow was in that city, and she often came to him, saying, ‘Defend me from my adversary!’ He wouldn’t for a while, but afterward he said to himself, ‘Though I neither fear God, nor respect man, yet because this widow bothers me, I will defend her, or else she will wear me out by her continual coming.’”"
  reflection: |
    Jesus could be very funny, and this story about prayer has a villain who cheerfully admits to being one. The judge cares nothing for God or for people. Against him stands a widow, pleading her own case in a world where few people had less influence. All she can do is turn up, so she does, again and again, until this powerful man is muttering that she will wear him out.

    It would be a sad mistake to conclude that God is like the judge and must be pestered into caring. Jesus goes on to argue the opposite. If even that man gives justice in the end, how much more will God, who loves the people crying out to him? Luke tells us the purpose of the story at the outset: “that they must always pray, and not give up.” Jesus evidently expected there to be delays long enough to make us want to stop.

    Most abandoned prayers are never formally abandoned. We just mention them less, because hoping hurts. The widow invites you to bring one of those back, especially if it concerns a wrong that has never been put right. You won’t be a nuisance in this court.
  actionStep: >-
    Pray again for something you have stopped asking for. Set a reminder to ask at the same time tomorrow.
  promptId: scripture-26

- date: 10-20
  title: When the Wrong People Prosper
  passageRef: Psalm 37:3-7
  passageText: "Trust in Yahweh, and do good. Dwell in the land, and enjoy safe pasture. Also delight yourself in Yahweh, and he will give you the desires of your heart. Commit your way to Yahweh. Trust also in him, and he will do this: he will make your righteousness shine out like light, and your justice as the noon day sun. Rest in Yahweh, and wait patiently for him. Don’t fret because of him who prospers in his way, because of the man who makes wicked plots happen."
  reflection: |
    Few things spoil a night’s sleep like watching someone cheat and do well out of it. Psalm 37 is addressed to that particular agitation. Its writer tells us later that he is old, and he sounds like someone who has seen a number of impressive schemers come and go. “Don’t fret,” he says, and because nobody can stop fretting just by being told to, he supplies other things to do.

    Do some good. Live where you are, and enjoy what is there. Take delight in God, which has a way of reshaping the desires of your heart as well as meeting them. Hand over the matter of your reputation, since he can make the truth as plain as noon. Each instruction turns your face a little further from the person you have been studying and back toward your own life.

    This leaves room to report a wrong or to stand up for someone; that is part of doing good. What you can give up is the second shift, the hours spent rehearsing speeches to a person who isn’t in the room. God has seen what happened, and he will keep it in mind while you rest.
  actionStep: >-
    If someone’s success has been bothering you, say their name to God and leave the matter with him. Then spend three minutes on something you simply enjoy.
  promptId: growth-15

- date: 10-21
  title: Hope That Has Been Tested
  passageRef: Romans 5:1-5
  passageText: "Being therefore justified by faith, we have peace with God through our Lord Jesus Christ; through whom we also have our access by faith into this grace in which we stand. We rejoice in hope of the glory of God. Not only this, but we also rejoice in our sufferings, knowing that suffering produces perseverance; and perseverance, proven character; and proven character, hope: and hope doesn’t disappoint us, because God’s love has been poured into our hearts through the Holy Spirit who was given to us."
  reflection: |
    Before Paul says a word about suffering, he tells the Christians in Rome where their feet are. They have peace with God through Jesus. They have been brought into grace, and they “stand” in it, as you stand on a floor. That has to come first, because trouble so easily feels like a sign that God has turned against us.

    Only then does he trace what can grow in hard times. Suffering teaches a person to keep going. Keeping going produces “proven character,” a faith that has been out in the weather and is still there. And finding that it is still there gives hope for whatever comes next. Paul stops well short of calling pain good, and he gives no reason to seek it or to stay where you are being harmed. He is saying that it cannot prevent God from finishing his work.

    These verses are best applied to yourself, looking back, and seldom to a friend in fresh grief. If you are in the middle of things and can see no growth at all, go straight to the last line. God’s love “has been poured into our hearts” already, without waiting to see how well we cope.
  actionStep: >-
    Pour a glass of water slowly, right to the top. As it fills, thank God for one way he has kept you going through a hard time.
  promptId: journey-21

# Praying for others
- date: 10-22
  title: A Face That Lights Up
  passageRef: Numbers 6:22-27
  passageText: "Yahweh spoke to Moses, saying, “Speak to Aaron and to his sons, saying, ‘This is how you shall bless the children of Israel.’ You shall tell them, ‘Yahweh bless you, and keep you. Yahweh make his face to shine on you, and be gracious to you. Yahweh lift up his face toward you, and give you peace.’ So they shall put my name on the children of Israel; and I will bless them.”"
  reflection: |
    Partway through a book full of head counts and camp regulations, God dictates a blessing. Israel is about to leave Sinai and set out across the wilderness, and he wants these particular words said over them. He does not leave the priests to improvise. It matters too much that the people hear how he is disposed toward them.

    Twice the blessing speaks of his face. You know what it is to walk into a room and see someone light up because it is you, and you probably know what it is to have someone refuse to look at you. “Yahweh make his face to shine on you” asks for the first of these from God himself. Around that shining face are gathered protection, grace, and finally peace, the well-being of a whole life. Aaron’s part is only to say it. God adds, “and I will bless them.”

    That is a relief when you want to pray for someone and have no idea what they need. You don’t have to diagnose their situation or suggest a solution. These words have been carried through deserts and spoken at bedsides for thousands of years, and they will fit the person on your mind.
  actionStep: >-
    Picture one person’s face and say the three lines of the blessing for them by name. If they would welcome it, send them the words.
  promptId: scripture-29

- date: 10-23
  title: Abraham Comes Near
  passageRef: Genesis 18:23-26
  passageText: "Abraham came near, and said, “Will you consume the righteous with the wicked? What if there are fifty righteous within the city? Will you consume and not spare the place for the fifty righteous who are in it? May it be far from you to do things like that, to kill the righteous with the wicked, so that the righteous should be like the wicked. May that be far from you. Shouldn’t the Judge of all the earth do right?” Yahweh said, “If I find in Sodom fifty righteous within the city, then I will spare the whole place for their sake.”"
  reflection: |
    The other visitors have gone on toward Sodom, but Abraham stays where he is. God has just confided that a great outcry has reached him from the city and that he means to look into it. Abraham has a nephew living there, yet he never mentions Lot by name. He steps closer and pleads for the whole place.

    His boldness is astonishing: “Shouldn’t the Judge of all the earth do right?” He argues with God on the basis of God’s own character, and he meets no resistance. Fifty righteous people? Granted. He will go on to try forty-five, then forty, all the way down to ten, and each time the answer is yes. What sounds like haggling turns into a discovery of how ready God is to spare. In the end the ten are not found, and the city falls, yet God remembers Abraham and brings Lot out.

    When we hear of a place or a group behaving badly, it is easy to shake our heads and feel that they have it coming. The friend of God reacts by asking for mercy on them, and then asking again.
  actionStep: >-
    Choose a place in the news that you are tempted to write off. Ask God to protect the innocent there and to have mercy on everyone.
  promptId: scripture-07

- date: 10-24
  title: Just Say the Word
  passageRef: Matthew 8:5-8
  passageText: "When he came into Capernaum, a centurion came to him, asking him, and saying, “Lord, my servant lies in the house paralyzed, grievously tormented.” Jesus said to him, “I will come and heal him.” The centurion answered, “Lord, I’m not worthy for you to come under my roof. Just say the word, and my servant will be healed.”"
  reflection: |
    An officer of the occupying power comes looking for a Jewish teacher, and the favor he wants is for a servant. He begins without even making a request. He simply describes the situation at home: the man is in bed, he cannot move, and he is in terrible pain. That is enough for Jesus, who offers at once to come.

    The centurion stops him. He does not feel worthy to have such a guest under his roof, and he knows how orders work. When he gives one, it is carried out whether or not he is in the room, and he assumes that Jesus has that kind of authority over sickness. “Just say the word,” he says. Matthew tells us that Jesus marveled, and that the servant was healed that hour.

    We can’t dictate how our own prayers for the sick will be answered. We can take from this soldier the assurance that distance is no obstacle. Someone you love may be in another country, or behind a hospital door, or not returning your calls. You cannot get into that room, and Christ needs no directions to it.
  actionStep: >-
    Describe to Jesus, in a few plain sentences, how things are for someone you cannot be with. End with, “Lord, just say the word.”
  promptId: scripture-14

- date: 10-25
  title: Even for the Emperor
  passageRef: 1 Timothy 2:1-4
  passageText: "I exhort therefore, first of all, that petitions, prayers, intercessions, and givings of thanks be made for all men: for kings and all who are in high places, that we may lead a tranquil and quiet life in all godliness and reverence. For this is good and acceptable in the sight of God our Savior, who desires all people to be saved and come to full knowledge of the truth."
  reflection: |
    When Paul asked for prayers for kings, he had little reason to be fond of them. The emperor was a pagan, and local officials had more than once had Paul beaten or locked up. Yet as he advises Timothy on ordering the church at Ephesus, this comes “first of all”: pray for everyone, and be sure to include the people in charge.

    He gives two reasons. One is practical. When rulers do their work well, ordinary people can get on with “a tranquil and quiet life,” and anyone who has lived through war or disorder knows what a gift that is. The other reason lies in God, “who desires all people to be saved.” The face on the coin belonged to a human being whom God wanted. A church’s prayers should be as wide as that desire.

    Praying for leaders does not require you to approve of them or to stop opposing what is wrong. You can ask that they be given honesty, good advisers, and a care for the weak. It may also do something for you, since it is difficult to keep up pure contempt for a person you regularly bring before God.
  actionStep: >-
    Pray by name for two people in public office, one you tend to agree with and one you do not. Ask the same good things for both.
  promptId: growth-13

- date: 10-26
  title: A Blessing With Somewhere to Go
  passageRef: Psalm 67:1-5
  passageText: "May God be merciful to us, bless us, and cause his face to shine on us. That your way may be known on earth, and your salvation among all nations, let the peoples praise you, God. Let all the peoples praise you. Oh let the nations be glad and sing for joy, for you will judge the peoples with equity, and govern the nations on earth. Let the peoples praise you, God. Let all the peoples praise you."
  reflection: |
    This psalm starts with words every Israelite knew from the lips of the priests: may God be merciful, bless us, and make his face shine on us. It is a fine thing to ask, and the singers ask it without embarrassment. But where the familiar blessing would end, they keep going: “That your way may be known on earth, and your salvation among all nations.”

    They have remembered what God told Abraham, that he would be blessed so that all the families of the earth could be. A small people, often bullied by larger neighbors, here prays for those neighbors to “be glad and sing for joy.” The reason given for the gladness is that God will judge with equity. For anyone who has lived under crooked courts, a fair judge is something to sing about.

    Our prayers naturally circle close to home, around our own health and work and the people we love. There is no need to cut any of that. Try adding the psalm’s next clause. Ask for strength, so that someone can lean on you; ask for enough, so that there is some to pass along. Then let the circle widen to people you will never meet.
  actionStep: >-
    Open a map and pick a country you know little about. Pray that its people would have justice and reasons to sing for joy.
  promptId: growth-12

- date: 10-27
  title: Jesus Prayed for You
  passageRef: John 17:20-23
  passageText: "Not for these only do I pray, but for those also who will believe in me through their word, that they may all be one; even as you, Father, are in me, and I in you, that they also may be one in us; that the world may believe that you sent me. The glory which you have given me, I have given to them; that they may be one, even as we are one; I in them, and you in me, that they may be perfected into one; that the world may know that you sent me and loved them, even as you loved me."
  reflection: |
    Shortly before his arrest, Jesus prayed for people who had not been born yet. He had already prayed for the disciples in front of him. Then he looked past them to “those also who will believe in me through their word,” the ones they would tell, and the ones those people would tell. Follow that chain far enough and it reaches whoever first told you.

    With only hours left, what did he ask for us? He asked, repeatedly, that we would be one. The pattern he had in mind was his own life with the Father, a closeness in which neither is erased. And he tied it to the world’s ability to believe. People would have reason to think he came from God when they saw his followers belonging to each other.

    Christians have often made a poor showing of this, and our differences are not all trivial. Still, the believer who baffles you was included in the same sentence you were. So was the congregation down the road. At the very end Jesus says that the Father has “loved them, even as you loved me,” and that is true of them and of you in exactly the same measure.
  actionStep: >-
    Think of a church near you that belongs to a different tradition from your own. Thank God for it, and pray for its people and its leaders.
  promptId: gratitude-21

- date: 10-28
  title: On the Grounds of Mercy
  passageRef: Daniel 9:17-19
  passageText: "Now therefore, our God, listen to the prayer of your servant, and to his petitions, and cause your face to shine on your sanctuary that is desolate, for the Lord’s sake. My God, turn your ear, and hear. Open your eyes, and see our desolations, and the city which is called by your name; for we do not present our petitions before you for our righteousness, but for your great mercies’ sake. Lord, hear. Lord, forgive. Lord, listen and do. Don’t defer, for your own sake, my God, because your city and your people are called by your name."
  reflection: |
    If anyone could have prayed on the strength of a good record, it was Daniel. He had served foreign kings for a lifetime, and his enemies could find nothing to charge him with except his prayers. Now an old man, he has been reading Jeremiah and has realized that the exile should be nearing its end. So he fasts and pleads for Jerusalem, which still lies in ruins.

    All through this prayer he says “we.” He confesses his people’s sins from inside, as one of them. And when he comes to the reason God should listen, he leaves his record out of it: “we do not present our petitions before you for our righteousness, but for your great mercies’ sake.” By the end the fine sentences have worn down to a few urgent words. “Lord, hear. Lord, forgive.”

    You may hesitate to pray for someone because they brought their trouble on themselves, or because your own week has been nothing to be proud of. Daniel’s reasoning removes both objections. The request never rested on anybody’s deserving it. God’s mercy is as great today as it was on your best day, so go ahead and ask.
  actionStep: >-
    Pray for your family, church, or town using “we” and “us.” Close by asking God to act because of his great mercy.
  promptId: growth-04

# Holy and near
- date: 10-29
  title: A Coal From the Altar
  passageRef: Isaiah 6:5-8
  passageText: "Then I said, “Woe is me! For I am undone, because I am a man of unclean lips, and I dwell among a people of unclean lips: for my eyes have seen the King, Yahweh of Armies!” Then one of the seraphim flew to me, having a live coal in his hand, which he had taken with the tongs from off the altar. He touched my mouth with it, and said, “Behold, this has touched your lips; and your iniquity is taken away, and your sin forgiven.” I heard the Lord’s voice, saying, “Whom shall I send, and who will go for us?” Then I said, “Here I am. Send me!”"
  reflection: |
    Seraphim are calling out that God is holy, in voices that shake the doorposts, and Isaiah cannot join in. In that light he sees himself clearly, and what troubles him most is his mouth. He thinks of the things he has said, and the way everyone around him talks. He assumes that this is the end of him.

    No one tells him that he is exaggerating. No one throws him out, either. One of the seraphim leaves the song, takes a coal from the altar, and flies toward him. It touches the exact place he named. Isaiah had not even asked for this; all he did was tell the truth, and the answer came: “your iniquity is taken away, and your sin forgiven.”

    Only afterward does he overhear God wondering whom to send. The man who was undone a moment ago now volunteers before he knows what the errand is, and it will prove a hard one. He will spend his life serving God with those same lips. The part of yourself that you are most ashamed of can be named in God’s presence, and once forgiven it may be a part he uses.
  actionStep: >-
    Touch your lips and ask God to forgive one thing you have said. Then offer him your next conversation, saying, “Here I am.”
  promptId: journey-16

- date: 10-30
  title: Too Great for the House
  passageRef: 1 Kings 8:27-30
  passageText: "But will God in very deed dwell on the earth? Behold, heaven and the heaven of heavens can’t contain you; how much less this house that I have built! Yet have respect for the prayer of your servant, and for his supplication, Yahweh my God, to listen to the cry and to the prayer which your servant prays before you today; that your eyes may be open toward this house night and day, even toward the place of which you have said, ‘My name shall be there;’ to listen to the prayer which your servant prays toward this place. Listen to the supplication of your servant, and of your people Israel, when they pray toward this place. Yes, hear in heaven, your dwelling place; and when you hear, forgive."
  reflection: |
    Seven years of building are finished, the gold is gleaming, and in the middle of the dedication Solomon admits that the temple is far too small. “Behold, heaven and the heaven of heavens can’t contain you; how much less this house that I have built!” It is a remarkable thing for a king to say at the opening of his greatest project. He knows that he has not put God in a box, however beautiful.

    The thought raises a hard question. Why would a God larger than the sky attend to one hill in one small country? But his next word is “Yet.” He asks that God’s eyes be open toward this place night and day, and that he would listen whenever anyone turns this way to pray. Thinking over what all those people will need most, he sums it up: “when you hear, forgive.”

    Sometimes the size of the universe makes prayer feel absurd. We imagine God as a very busy official, with less time for each case as the cases multiply. But a God without limits has no shortage of attention. He can give the whole of it to the room you are in.
  actionStep: >-
    Go to the spot where you most often pray, and clear away any clutter. Thank God that he hears you there, though the heavens cannot hold him.
  promptId: scripture-30

- date: 10-31
  title: A Touch on the Mountain
  passageRef: Matthew 17:5-8
  passageText: "While he was still speaking, behold, a bright cloud overshadowed them. Behold, a voice came out of the cloud, saying, “This is my beloved Son, in whom I am well pleased. Listen to him.” When the disciples heard it, they fell on their faces, and were very afraid. Jesus came and touched them and said, “Get up, and don’t be afraid.” Lifting up their eyes, they saw no one, except Jesus alone."
  reflection: |
    Peter is still talking when the cloud comes down. He has just seen Jesus shining like the sun, with Moses and Elijah beside him, and he has responded by proposing a building project. The voice from the cloud cuts across his plans: “This is my beloved Son, in whom I am well pleased. Listen to him.” Only six days earlier, Jesus had said that he must suffer and die, and Peter had refused to hear it.

    The three disciples fall flat in terror. What happens next is a detail that only Matthew records. Jesus walks over and touches them. The one whose glory has just knocked them down has an ordinary, familiar hand, and he bends low enough to use it. They have been commanded to listen to him, and the very first thing they hear him say is, “Get up, and don’t be afraid.”

    We tend to choose between a majestic God and an approachable one, depending on our mood. On this mountain they meet in the same person. When the disciples dare to look, the cloud and the prophets are gone, and Jesus is still there to walk back down with them.
  actionStep: >-
    Sit for two minutes without telling God anything, simply listening. Then hear Jesus say, “Get up, and don’t be afraid,” and rise for the next thing.
  promptId: scripture-08
