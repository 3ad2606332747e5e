# Honest sorrow
- date: 09-01
  title: Four Times How Long
  passageRef: Psalm 13:1-6
  passageText: "How long, Yahweh? Will you forget me forever? How long will you hide your face from me? How long shall I take counsel in my soul, having sorrow in my heart every day? How long shall my enemy triumph over me? Behold, and answer me, Yahweh, my God. Give light to my eyes, lest I sleep in death; lest my enemy say, “I have prevailed against him;” lest my adversaries rejoice when I fall. But I trust in your loving kindness. My heart rejoices in your salvation. I will sing to Yahweh, because he has been good to me."
  reflection: |
    David asks the same question four times before he asks for anything else. “How long, Yahweh? Will you forget me forever?” He doesn’t open with thanks or soften it with an apology. He feels ignored by God, he is worn out from going over things in his own head, and he says so. The heading hands this prayer to the chief musician, which means that other people were expected to need it.

    Complaining like this is an act of faith. Someone who had given up on God would have stopped addressing him. David keeps knocking, and in the middle of it all he still says “my God.”

    Then comes the turn: “But I trust in your loving kindness.” We aren’t told that anything has changed. The enemy is presumably where he was. Having said the worst, David finds that there is something else in him as well, a memory of being treated well and a hope of singing again.

    You can read the psalm in half a minute, but it may have taken much longer to live. There is no need to rush to the last two verses. If the first two are as far as you can honestly go today, you are still praying Scripture.
  actionStep: >-
    Write three lines to God that each begin, “How long...” Add a fourth beginning with “But” only if you can mean it.
  promptId: scripture-20

- date: 09-02
  title: Seven Days on the Ground
  passageRef: Job 2:11-13
  passageText: "Now when Job’s three friends heard of all this evil that had come on him, they each came from his own place: Eliphaz the Temanite, Bildad the Shuhite, and Zophar the Naamathite; and they made an appointment together to come to sympathize with him and to comfort him. When they lifted up their eyes from a distance, and didn’t recognize him, they raised their voices, and wept; and they each tore his robe, and sprinkled dust on their heads toward the sky. So they sat down with him on the ground seven days and seven nights, and no one spoke a word to him, for they saw that his grief was very great."
  reflection: |
    Job’s friends are remembered for getting it wrong, but for one week they got it right. They heard that he had lost his children, his livelihood, and his health. They contacted each other, set a date, and made the journey. When they saw him, so changed that they didn’t know him, they cried. Then they got down in the dirt where he was, “and no one spoke a word to him, for they saw that his grief was very great.”

    The trouble starts when they begin explaining. Job finally pours out his pain, it frightens them, and for chapter after chapter they try to make it reasonable by finding something he must have done. At the end of the book God tells them that they have not spoken rightly. He has no criticism of the seven days.

    Many of us stay away from grieving people because we don’t know what to say. We put off the call until it feels too late to make it. But nothing you could say would fix it, and the person knows that. What they will remember is that you came, and that you could bear to stay in the room with their sadness without trying to tidy it up.
  actionStep: >-
    Send a grieving or struggling friend a message that asks nothing of them: “I’m thinking of you. No need to reply. I’d be glad to come and sit with you.”
  promptId: growth-09

- date: 09-03
  title: Tears on the Way to the Tomb
  passageRef: John 11:32-36
  passageText: "Therefore when Mary came to where Jesus was and saw him, she fell down at his feet, saying to him, “Lord, if you would have been here, my brother wouldn’t have died.” When Jesus therefore saw her weeping, and the Jews weeping who came with her, he groaned in the spirit, and was troubled, and said, “Where have you laid him?” They told him, “Lord, come and see.” Jesus wept. The Jews therefore said, “See how much affection he had for him!”"
  reflection: |
    Mary’s first words to Jesus are part faith and part reproach. “Lord, if you would have been here, my brother wouldn’t have died.” The sisters had sent word that Lazarus was sick, and Jesus had waited two days before setting out. Martha has already said the very same sentence, as though they had been saying it to each other for four days. Grief is full of such sentences, all beginning with if.

    Jesus offers no defense. With Martha he talked about the resurrection; with Mary he can hardly speak. He is shaken to the depths, he asks where the grave is, and then, “Jesus wept.” He knows what he is about to do. In a few minutes Lazarus will be walking out into the daylight. Knowing that doesn’t keep him from crying with people he loves over what death has done to them.

    Christians sometimes feel that their hope ought to make them less sad, and they apologize for their tears at funerals. No one has ever been surer of the resurrection than Jesus, and the bystanders could see that his face was wet. They took it for what it was: “See how much affection he had for him!” You may grieve as much as you loved, and he will walk there with you.
  actionStep: >-
    Say the name of someone you have lost, or look at their picture. Use the mourners’ words, “Lord, come and see,” and show him where it hurts.
  promptId: journey-09

- date: 09-04
  title: Deep Calls to Deep
  passageRef: Psalm 42:5-8
  passageText: "Why are you in despair, my soul? Why are you disturbed within me? Hope in God! For I shall still praise him for the saving help of his presence. My God, my soul is in despair within me. Therefore I remember you from the land of the Jordan, the heights of Hermon, from the hill Mizar. Deep calls to deep at the noise of your waterfalls. All your waves and your billows have swept over me. Yahweh will command his loving kindness in the daytime. In the night his song shall be with me: a prayer to the God of my life."
  reflection: |
    The writer of this psalm is far from home and talking to himself. He used to lead the festival crowds up to the house of God. Now he is somewhere in the north, near Mount Hermon, where the Jordan begins in a roar of falling water, and the noise sounds like his life. “All your waves and your billows have swept over me.”

    He turns to his own soul as you might turn to a friend who has gone silent. “Why are you disturbed within me?” He reminds it to hope, and tells it that a day of praise will come again. And in the very next breath he reports, “My God, my soul is in despair within me.” The good advice hasn’t worked yet. He will have to repeat it at the end of this psalm and once more in the next.

    That is how low times often go, and it helps to find it in the Bible. Hope may need saying many times over, patiently, without scolding yourself for still being sad. Let someone you trust say it to you too. Meanwhile the psalmist holds on to this much, that God’s kindness is on duty in the daytime, and that there is a song for the night.
  actionStep: >-
    Speak to yourself by name, as kindly as you would to a friend. Ask what is wrong, listen to the answer, and then say, “Hope in God.”
  promptId: journey-15

- date: 09-05
  title: Call Me Mara
  passageRef: Ruth 1:19-22
  passageText: "So they both went until they came to Bethlehem. When they had come to Bethlehem, all the city was excited about them, and they asked, “Is this Naomi?” She said to them, “Don’t call me Naomi. Call me Mara, for the Almighty has dealt very bitterly with me. I went out full, and Yahweh has brought me home again empty. Why do you call me Naomi, since Yahweh has testified against me, and the Almighty has afflicted me?” So Naomi returned, and Ruth the Moabitess, her daughter-in-law, with her, who returned out of the country of Moab. They came to Bethlehem in the beginning of barley harvest."
  reflection: |
    Naomi comes home after ten years and refuses to say that she is fine. She left Bethlehem with a husband and two sons, and she has buried all three in Moab. When the women of the town ask whether it can really be her, she tells them to call her Mara, because her life has turned bitter. She is clear about whom she holds responsible. “I went out full, and Yahweh has brought me home again empty.”

    Nobody corrects her, and the storyteller simply adds two facts. One is that Ruth was with her, standing right there while Naomi said that she had nothing. The other is the date: “They came to Bethlehem in the beginning of barley harvest.” Everything that will bring her back to life, the loyal daughter-in-law and the field where she will glean, is already in the picture. Naomi can’t see it, and it would have been cruel to make her try.

    When sorrow has narrowed your view, you can tell God and other people exactly how it looks from there. His care for you won’t be held up until your attitude improves. Naomi did nothing more hopeful than go back to where her people were, and the barley ripened anyway.
  actionStep: >-
    When someone you trust asks how you are today, give a true answer, even if it is only one sentence long.
  promptId: journey-28

- date: 09-06
  title: Comfort to Pass Along
  passageRef: 2 Corinthians 1:3-5
  passageText: "Blessed be the God and Father of our Lord Jesus Christ, the Father of mercies and God of all comfort; who comforts us in all our affliction, that we may be able to comfort those who are in any affliction, through the comfort with which we ourselves are comforted by God. For as the sufferings of Christ abound to us, even so our comfort also abounds through Christ."
  reflection: |
    Paul calls God the “God of all comfort” in a letter written just after one of the worst times of his life. A few lines further on he admits that in Asia he was weighed down beyond his strength and expected to die. So when he repeats the word comfort, over and over in three verses, he is like someone just pulled from the water who can’t stop talking about the rope.

    Later in the letter he tells us one way that it reached him: God comforted him by the arrival of Titus. A friend walked in with good news. And Paul has found that such help keeps. What he was given in his own trouble is still there to be handed to “those who are in any affliction,” even when theirs is of a different kind.

    This doesn’t explain why you suffered, or make it worthwhile in some neat exchange. If the wound is fresh, your only task is to receive. But in time you may find that you know things: which remarks to avoid, what the third month is like, how much a bag of groceries can mean. When someone else starts down that road, you will be a very welcome sight.
  actionStep: >-
    Recall one thing a person did that really helped you in a hard time. Do it, or arrange to do it, for someone who is struggling now.
  promptId: journey-25

- date: 09-07
  title: Near to the Crushed
  passageRef: Psalm 34:15-18
  passageText: "Yahweh’s eyes are toward the righteous. His ears listen to their cry. Yahweh’s face is against those who do evil, to cut off their memory from the earth. The righteous cry, and Yahweh hears, and delivers them out of all their troubles. Yahweh is near to those who have a broken heart, and saves those who have a crushed spirit."
  reflection: |
    God has eyes, ears, and a face in this psalm, and we are told which way they are turned. He is watching over his people and listening for their cry, and he has set himself against those who do them harm. The heading links the song to a humiliating episode, when David was on the run and escaped from a foreign king only by pretending to be insane. The singer knows what it is to be frightened and a long way from dignified.

    He speaks boldly of rescue, yet he clearly doesn’t think that good people are spared. The righteous in these verses have troubles, and they cry; the next verse says that their afflictions are many. Some of them are shattered. And it is about these that he makes his tenderest statement: “Yahweh is near to those who have a broken heart.”

    Heartbreak seldom feels like nearness. It can leave you numb, unable to pray, and convinced that God has stepped back along with everyone else who didn’t know what to say. The verse tells you where he is, whatever you are able to sense. Someone keeping watch in a hospital room is just as close while the patient sleeps. You don’t have to gather up the pieces and carry them anywhere.
  actionStep: >-
    Rest a hand over your heart for one minute and repeat, “You are near.” If your own heart is whole today, pray it for someone whose heart is not.
  promptId: scripture-04

# Strength in weakness
- date: 09-08
  title: The Thorn That Stayed
  passageRef: 2 Corinthians 12:8-10
  passageText: "Concerning this thing, I begged the Lord three times that it might depart from me. He has said to me, “My grace is sufficient for you, for my power is made perfect in weakness.” Most gladly therefore I will rather glory in my weaknesses, that the power of Christ may rest on me. Therefore I take pleasure in weaknesses, in injuries, in necessities, in persecutions, and in distresses, for Christ’s sake. For when I am weak, then am I strong."
  reflection: |
    Paul never tells us what his thorn was, so anyone with a thorn can borrow his words. We know that it hurt, that it would not go away, and that he didn’t accept it serenely. “I begged the Lord three times,” he says. This is a man through whom others had been healed, and his own request was not granted.

    He did get an answer. “My grace is sufficient for you, for my power is made perfect in weakness.” He had wanted the thing gone. Christ was content to work through him as he was, so that people could see more clearly whose power it was. Paul tells the story to a church that has been dazzled by more impressive preachers. Asked in effect for his credentials, he shows them the prayer that didn’t get him what he wanted.

    It is right to ask for relief, and to take whatever help you can find. But you may have been postponing your real life until a certain limitation is lifted, thinking that then you will be able to serve God properly. His grace is offered to the person you are today, with that limitation included.
  actionStep: >-
    Name the limitation you most wish were gone. Ask God again to lift it, then ask for enough grace to live with it until tonight.
  promptId: growth-28

- date: 09-09
  title: Slow of Speech
  passageRef: Exodus 4:10-12
  passageText: "Moses said to Yahweh, “O Lord, I am not eloquent, neither before now, nor since you have spoken to your servant; for I am slow of speech, and of a slow tongue.” Yahweh said to him, “Who made man’s mouth? Or who makes one mute, or deaf, or seeing, or blind? Isn’t it I, Yahweh? Now therefore go, and I will be with your mouth, and teach you what you shall speak.”"
  reflection: |
    Moses is on his fourth objection, and this one is the most personal. He has asked who he is to go to Pharaoh, what name he should give for God, and what will happen if nobody believes him. Now he gets down to it: “I am slow of speech, and of a slow tongue.” He even points out that meeting God hasn’t improved it. He has been standing at the burning bush all this time and he still talks the same way.

    God is not hearing this for the first time. “Who made man’s mouth?” He knew how Moses spoke when he chose him, and he claims as his own handiwork the people whom others would pass over. He makes no offer to turn Moses into an orator. The promise is oddly specific: “I will be with your mouth.” God will be present at the exact spot where Moses feels most ashamed. When Moses still balks, he is given his brother to go with him as well.

    You may have ruled yourself out of something on similar grounds, because you stumble over words or read slowly or freeze in groups. The help Moses was promised came as he went, a sentence at a time. Yours may also be waiting along the way.
  actionStep: >-
    Touch your lips and pray, “Lord, be with my mouth.” Then choose the first sentence of something you have been afraid to say.
  promptId: journey-16

- date: 09-10
  title: Asaph’s Nevertheless
  passageRef: Psalm 73:23-26
  passageText: "Nevertheless, I am continually with you. You have held my right hand. You will guide me with your counsel, and afterward receive me to glory. Whom do I have in heaven? There is no one on earth whom I desire besides you. My flesh and my heart fails, but God is the strength of my heart and my portion forever."
  reflection: |
    Asaph very nearly lost his faith, and it was envy that did it. He had watched arrogant people grow rich and sleek while he kept his hands clean and suffered for it, until he wondered why he bothered. Only when he went into the sanctuary did he begin to see things differently. Looking back, he admits that he had been bitter and senseless, like an animal in front of God.

    The next word is “Nevertheless.” All through that sour time, he now realizes, “You have held my right hand.” He told us at the start that his feet had almost slipped, and here we learn why it was only almost. His circumstances are no better, and the arrogant are presumably still rich. But he has stopped comparing portions, because he has seen what his own is: “God is the strength of my heart and my portion forever.”

    He says this while admitting that his flesh and heart fail. Bodies do wear out, and so does our ability to feel the right things. If you have been through a resentful or doubting stretch, you may assume that you have a long walk back to God. Asaph looked down and found that his hand had been in God’s the whole time.
  actionStep: >-
    Tell God one unflattering truth about how you have been feeling. Follow it with the first two sentences of this passage, spoken aloud.
  promptId: journey-10

- date: 09-11
  title: Treasure in Everyday Clay
  passageRef: 2 Corinthians 4:7-10
  passageText: "But we have this treasure in clay vessels, that the exceeding greatness of the power may be of God, and not from ourselves. We are pressed on every side, yet not crushed; perplexed, yet not to despair; pursued, yet not forsaken; struck down, yet not destroyed; always carrying in the body the putting to death of the Lord Jesus, that the life of Jesus may also be revealed in our body."
  reflection: |
    Clay pots were the packaging of the ancient world, cheap and easily chipped. Every house in Corinth had them, and people sometimes hid their savings in one. Paul, whose critics find him unimpressive, cheerfully agrees that he is that kind of container. What he carries is the knowledge of God’s glory in the face of Jesus, and no one is going to confuse the contents with the jar.

    He goes on to describe his life in four pairs, and he means both halves of each. He really is “pressed on every side” and “struck down.” He is even “perplexed,” an apostle who at times has no idea what to do. Yet each time, the thing that ought to follow doesn’t. A pot under that much pressure should be in pieces. He can only conclude that the life of the risen Jesus is holding him together from the inside.

    We tend to keep just one half of such sentences. Either we insist that all is well, or we feel the blow and decide that all is lost. Paul’s little word “yet” lets you be accurate. You can say how hard it is, in full, and then go on to say what has not been taken from you.
  actionStep: >-
    Write a pair of your own in Paul’s pattern: “I am ___, yet not ___.” Keep it where you will see it today.
  promptId: gratitude-15

- date: 09-12
  title: Wrestling Until Daybreak
  passageRef: Genesis 32:24-28
  passageText: "Jacob was left alone, and wrestled with a man there until the breaking of the day. When he saw that he didn’t prevail against him, the man touched the hollow of his thigh, and the hollow of Jacob’s thigh was strained as he wrestled. The man said, “Let me go, for the day breaks.” Jacob said, “I won’t let you go unless you bless me.” He said to him, “What is your name?” He said, “Jacob”. He said, “Your name will no longer be called Jacob, but Israel; for you have fought with God and with men, and have prevailed.”"
  reflection: |
    Jacob has sent everything he owns across the river, and for once he has no scheme left. In the morning he must face Esau, the brother he cheated. In the dark a stranger seizes him, and they fight all night. With one touch the man wrenches Jacob’s hip, so he could evidently have ended it at any time. Jacob can no longer wrestle, only hang on. “I won’t let you go unless you bless me.”

    “What is your name?” the stranger asks. The last time Jacob wanted a blessing, his blind father asked who he was, and he said that he was Esau. This time he tells the truth. He is given a new name, Israel, and a blessing that he didn’t have to steal, and he walks into the sunrise with a limp, saying that he has seen God.

    God’s people have been called after that night ever since. It seems that he doesn’t mind being grappled with. If your prayer lately has been mostly argument, you are at least at close quarters with him. Such nights can leave a mark, and you may come out of yours less sure of your own strength. Keep hold, and tell him who you really are.
  actionStep: >-
    Clench your fists and tell God, bluntly, what you are struggling with him about. Before you open them, ask him to bless you.
  promptId: scripture-06

- date: 09-13
  title: Through the Waters
  passageRef: Isaiah 43:1-2
  passageText: "But now Yahweh who created you, Jacob, and he who formed you, Israel, says: “Don’t be afraid, for I have redeemed you. I have called you by your name. You are mine. When you pass through the waters, I will be with you, and through the rivers, they will not overflow you. When you walk through the fire, you will not be burned, and flame will not scorch you.”"
  reflection: |
    These tender words come straight after a passage about how badly Israel has failed. The people would not listen, disaster came, and now they sit in exile, plundered and scorched. Into that wreckage Isaiah speaks two words: “But now.” The God who formed them has not changed his mind about whose they are. “I have called you by your name. You are mine.”

    He says “When you pass through the waters,” taking it for granted that they will. Their ancestors had to cross a sea and a river, and there will be more crossings on the way home. No bridge is promised. Believers have never been exempt from floods and fires, and these exiles knew it better than most. What God pledges is that he will be in it with them and that it will not be the end of them. The word “through” implies a farther bank.

    Fear likes to run ahead and show us some future trouble, and in its pictures we are nearly always alone. That detail is false. Whatever you actually have to face, whether or not it is the thing you now dread, someone who knows your name will be standing in the same water.
  actionStep: >-
    Read the passage aloud, putting your own name in place of “Jacob” and “Israel.” Pause after “You are mine.”
  promptId: growth-01

- date: 09-14
  title: Prayed For in Advance
  passageRef: Luke 22:31-34
  passageText: "The Lord said, “Simon, Simon, behold, Satan asked to have all of you, that he might sift you as wheat, but I prayed for you, that your faith wouldn’t fail. You, when once you have turned again, establish your brothers.” He said to him, “Lord, I am ready to go with you both to prison and to death!” He said, “I tell you, Peter, the rooster will by no means crow today until you deny that you know me three times.”"
  reflection: |
    Before Peter has failed, Jesus is already making plans for afterward. They are at the Last Supper. Jesus warns that all the disciples are about to be shaken like wheat in a sieve, and Peter protests that he is ready for prison and death. He means it. By dawn he will have denied him to a servant girl and two other people.

    Jesus knows, and says, “I prayed for you, that your faith wouldn’t fail.” Was that prayer refused? Peter’s nerve certainly failed, and so did his good opinion of himself. But something survived that sent him out weeping and, a few days later, running to the tomb. Jesus speaks of it as settled: “when once you have turned again, establish your brothers.” The others will need steadying by someone who knows what it is to fall.

    Our own collapses shock us, and we suppose that Jesus must be equally shocked and is now reconsidering. He called you with full knowledge of them. The New Testament says that he is still praying for his people. So turn back, as soon as you can and as often as you need to. He may well have someone in mind for you to help.
  actionStep: >-
    Bring to mind a failure that still makes you wince. Sit for two minutes, saying nothing, and picture Jesus praying for you by name.
  promptId: journey-22

# Making peace
- date: 09-15
  title: Esau Runs
  passageRef: Genesis 33:1-4
  passageText: "Jacob lifted up his eyes, and looked, and, behold, Esau was coming, and with him four hundred men. He divided the children between Leah, Rachel, and the two servants. He put the servants and their children in front, Leah and her children after, and Rachel and Joseph at the rear. He himself passed over in front of them, and bowed himself to the ground seven times, until he came near to his brother. Esau ran to meet him, embraced him, fell on his neck, kissed him, and they wept."
  reflection: |
    Four hundred men are coming over the horizon, and the last Jacob heard, his brother meant to kill him. That was twenty years ago, after he stole Esau’s blessing. He has sent herds ahead as presents and arranged his family in order, with the best loved at the back. Then he does something new for him. He goes out in front, limping from the night before, and bows to the ground seven times. The stolen blessing had said that his brothers would bow to him.

    The answer comes before he has said a word. “Esau ran to meet him, embraced him, fell on his neck, kissed him, and they wept.” We are told nothing of how Esau’s heart changed in those years. The story has been following Jacob, and all the while grace was at work offstage. When Jesus describes the father of the prodigal son, he has him run and embrace and kiss in just this way.

    Not every reunion goes so well, and some aren’t safe to attempt. Even these brothers go on to live apart. But if you owe someone an apology and have been rehearsing their anger for years, remember that your picture of them is out of date. God has had all that time with them, too.
  actionStep: >-
    If you owe someone an apology, draft its first two sentences, with no excuses in them. Pray for that person before you decide when to send it.
  promptId: gratitude-08

- date: 09-16
  title: Losing Count
  passageRef: Matthew 18:21-22
  passageText: "Then Peter came and said to him, “Lord, how often shall my brother sin against me, and I forgive him? Until seven times?” Jesus said to him, “I don’t tell you until seven times, but, until seventy times seven.”"
  reflection: |
    Peter thinks that seven is a handsome offer, and most of us would agree. To forgive the same person seven times takes real patience. He would just like to know where the end is, so that he can tell when he has done his duty. Jesus gives him a number too large to keep track of: “seventy times seven.” Early in Genesis a man named Lamech boasted of taking revenge on that sort of scale. Jesus wants mercy to be as extravagant as vengeance has been, and he follows this with a story about how much we have been forgiven ourselves.

    He has just been teaching them to confront a person who sins, and to bring in others if that person won’t listen. So forgiving can’t mean pretending that nothing happened or staying within reach of someone who keeps harming you. You can give up revenge and still keep a safe distance.

    Sometimes all those times are needed for a single offense. You forgive, and mean it, and then a remark brings it back and you are as angry as ever. The first time wasn’t false. Deep hurts are often released in installments, and today’s is the only one you need to think about.
  actionStep: >-
    Draw a few tally marks for a grievance you keep returning to. Ask God for help to release it once more, then tear up the paper.
  promptId: growth-03

- date: 09-17
  title: Joseph Declines to Judge
  passageRef: Genesis 50:19-21
  passageText: "Joseph said to them, “Don’t be afraid, for am I in the place of God? As for you, you meant evil against me, but God meant it for good, to save many people alive, as is happening today. Now therefore don’t be afraid. I will provide for you and your little ones.” He comforted them, and spoke kindly to them."
  reflection: |
    Many years after Joseph welcomed them to Egypt, his brothers still don’t believe that they are forgiven. Their father has just died, and they suspect that Joseph was only waiting for the funeral. They send a message begging for mercy, and then come and offer to be his slaves. Joseph weeps.

    He is the second most powerful man in the country, and he could do anything he liked with them. “Don’t be afraid, for am I in the place of God?” He won’t take the judge’s seat. Neither will he shrink what they did when they sold him at seventeen: “you meant evil against me.” It was evil, and it remains so. Alongside that he sets what he has lived long enough to see, that “God meant it for good, to save many people alive.”

    Joseph says this about his own suffering, decades later and from a place of safety. It isn’t a line to hand to someone whose wound is fresh, and you may never see such a pattern in yours. But his question is available at any stage. It is tiring to preside over another person’s case year after year. You are allowed to step down and leave the file with God.
  actionStep: >-
    If someone you have forgiven still seems uneasy around you, send them a kind, ordinary message. If no one comes to mind, hand one old case over to God in prayer.
  promptId: journey-03

- date: 09-18
  title: As Much as It Is Up to You
  passageRef: Romans 12:17-21
  passageText: "Repay no one evil for evil. Respect what is honorable in the sight of all men. If it is possible, as much as it is up to you, be at peace with all men. Don’t seek revenge yourselves, beloved, but give place to God’s wrath. For it is written, “Vengeance belongs to me; I will repay, says the Lord.” Therefore “If your enemy is hungry, feed him. If he is thirsty, give him a drink; for in doing so, you will heap coals of fire on his head.” Don’t be overcome by evil, but overcome evil with good."
  reflection: |
    Paul puts two conditions on his command to live at peace, and both are a mercy. “If it is possible,” he says, because sometimes it isn’t. And “as much as it is up to you,” because some of it is up to the other person. He had opponents who never came around. You can do everything right and still be unreconciled, and God doesn’t hold you responsible for the other half.

    Your own half is demanding enough. The believers in Rome had little power and plenty of provocation, and Paul tells them to leave revenge alone. He doesn’t say that the wrong is unimportant. He says that God will deal with it, and goes on in the next chapter to speak of the authorities’ duty to restrain wrongdoers. Seeking protection is no betrayal of this passage. Getting even is what he rules out, because the moment you return the injury, evil has gained another pair of hands.

    Then he gives those hands something else to do: “If your enemy is hungry, feed him.” Unexpected kindness may bring a person to burning shame and a change of heart. Even if it doesn’t, you will have come through without turning into the thing that hurt you.
  actionStep: >-
    Draw a line down a page. For one conflict, list what is up to you on the left and what is not on the right. Pray over the right side and pick one item from the left.
  promptId: growth-15

- date: 09-19
  title: Jonah and the Withered Vine
  passageRef: Jonah 4:9-11
  passageText: "God said to Jonah, “Is it right for you to be angry about the vine?” He said, “I am right to be angry, even to death.” Yahweh said, “You have been concerned for the vine, for which you have not labored, neither made it grow; which came up in a night, and perished in a night. Shouldn’t I be concerned for Nineveh, that great city, in which are more than one hundred twenty thousand persons who can’t discern between their right hand and their left hand; and also much livestock?”"
  reflection: |
    Jonah has preached the most successful sermon in the Bible, and he is furious about it. Nineveh, the great city of a brutal empire, has repented, and God has spared it. This is just what Jonah was afraid of when he ran away. He sits outside the walls hoping that fire may yet fall, and his one comfort is a vine that shades his head. Then a worm gets the vine.

    God could fairly lose his temper with the prophet. He asks him questions instead, as patient with one sulking believer as he was with the whole city. Jonah is grieving over a plant that he knew for a day. “Shouldn’t I be concerned for Nineveh,” God says, with all those people who hardly know right from left, “and also much livestock?” He has never denied their wickedness. But he made them, and he has labored over them as Jonah never did over the vine.

    The book ends there, with the question hanging, and we never hear the reply. Most of us have a Nineveh, some group or party or nation whose downfall we would rather enjoy. God knows their children’s names and cares about their animals. He would like to know what we think of that.
  actionStep: >-
    Name a group of people you find it easy to despise. Picture one of them at breakfast, and ask God to be as merciful to that person as he is to you.
  promptId: growth-13

- date: 09-20
  title: Put That to My Account
  passageRef: Philemon 1:15-18
  passageText: "For perhaps he was therefore separated from you for a while, that you would have him forever, no longer as a slave, but more than a slave, a beloved brother, especially to me, but how much rather to you, both in the flesh and in the Lord. If then you count me a partner, receive him as you would receive me. But if he has wronged you at all or owes you anything, put that to my account."
  reflection: |
    Onesimus may well have carried this letter himself, back to the house where he had been a slave. He had been parted from his master, Philemon, apparently on bad terms, and had somehow found his way to Paul in prison and become a Christian. Roman law gave a master fearful power over him. All he has for protection is one page.

    On that page Paul takes the whole arrangement apart from within. Philemon is to have him back “no longer as a slave, but more than a slave, a beloved brother.” He is to greet him as he would greet the apostle himself, which means the guest room. And in case there is a debt in the way, Paul reaches for his own purse: “put that to my account.” He learned this from Jesus, who shares his own welcome with us and takes what we owe upon himself.

    Peace between two people often needs a third who is willing to spend something. You may have standing with someone that another person lacks, because they are new or have a past or made a bad start. Your good name could be lent. It may be as simple as saying, I know her, and I would like you to give her a chance.
  actionStep: >-
    Put in a good word for someone who needs one. Send a short recommendation, make an introduction, or speak well of them to a person who doubts them.
  promptId: scripture-22

- date: 09-21
  title: Kind to the Unthankful
  passageRef: Luke 6:35-37
  passageText: "But love your enemies, and do good, and lend, expecting nothing back; and your reward will be great, and you will be children of the Most High; for he is kind toward the unthankful and evil. Therefore be merciful, even as your Father is also merciful. Don’t judge, and you won’t be judged. Don’t condemn, and you won’t be condemned. Set free, and you will be set free."
  reflection: |
    The reason Jesus gives for loving enemies has nothing to do with whether it works. He doesn’t say that they will soften, or that you will feel better. He has just pointed out that anybody can be good to people who are good to them, and now he explains why his followers should go further: their Father “is kind toward the unthankful and evil.” Every day God gives breath and bread to people who never acknowledge it. On a good many days we have been among them.

    The love he describes is made of actions. You do good, you lend, you hold back from pronouncing the final verdict on a person. None of it requires warm feelings, and none of it requires you to trust someone dangerous or go back into harm. Some enemies have to be loved from a long way off, by prayer alone.

    For most of us, though, the daily test is smaller. It is the relative who never says thank you, or the colleague who takes help as a right. We keep them shut up in our low opinion, and guarding the door takes more of our time than we realize. Jesus seems to have both parties in mind when he says, “Set free, and you will be set free.”
  actionStep: >-
    Do a two-minute favor, such as washing a cup or passing along something useful, for someone who is unlikely to thank you. Decide beforehand that it is a gift and that nothing is owed.
  promptId: scripture-08

# A teachable heart
- date: 09-22
  title: The Sins of My Youth
  passageRef: Psalm 25:4-7
  passageText: "Show me your ways, Yahweh. Teach me your paths. Guide me in your truth, and teach me, For you are the God of my salvation, I wait for you all day long. Yahweh, remember your tender mercies and your loving kindness, for they are from old times. Don’t remember the sins of my youth, nor my transgressions. Remember me according to your loving kindness, for your goodness’ sake, Yahweh."
  reflection: |
    David is asking for directions when he starts thinking about things he did when he was young. It happens to many of us. We face a decision, we ask God to guide us, and up comes the record of our earlier choices to suggest that we have no business asking. Why should he show the way to someone who has ignored it so often?

    David handles this by telling God, rather boldly, how to use his memory. First, “remember your tender mercies,” which go back a good deal further than David’s mistakes do. Next, “Don’t remember the sins of my youth.” And last, “Remember me.” He trusts that God can tell the difference between a person and the worst things that person has done. He offers no evidence of improvement, and rests the whole request on God’s own goodness.

    The very next verse says that because God is good, he instructs sinners in the way. They are the only pupils he has. So an embarrassing history needn’t keep you from praying, “Teach me your paths.” It may even have made you easier to teach, now that you know you can be wrong. Ask, and be prepared, as David was, to wait all day.
  actionStep: >-
    Pray David’s three requests in your own words: one mercy for God to remember, one sin for him to forget, and then simply, “Remember me.”
  promptId: growth-04

- date: 09-23
  title: Naaman Expected More
  passageRef: 2 Kings 5:9-12
  passageText: "So Naaman came with his horses and with his chariots, and stood at the door of the house of Elisha. Elisha sent a messenger to him, saying, “Go and wash in the Jordan seven times, and your flesh shall come again to you, and you shall be clean.” But Naaman was angry, and went away, and said, “Behold, I thought, ‘He will surely come out to me, and stand, and call on the name of Yahweh his God, and wave his hand over the place, and heal the leper.’ Aren’t Abanah and Pharpar, the rivers of Damascus, better than all the waters of Israel? Couldn’t I wash in them, and be clean?” So he turned and went away in a rage."
  reflection: |
    Naaman had the whole scene worked out in advance. He was the commander of Syria’s army, he had a skin disease that no rank could cure, and he had come to Israel with a fortune in silver and gold. The prophet would come out, call on his God, and wave a hand over the place. But Elisha doesn’t even come to the door. He sends a message telling the great man to go and wash in the Jordan.

    “Behold, I thought,” says Naaman, and most of his trouble is in those words. He has been promised exactly what he came for, and he storms off because of the way it was offered. There are better rivers at home. Fortunately he has servants brave enough to ask whether he wouldn’t have done something difficult, if he had been told to. He listens, goes down into the unimpressive water, and comes up clean.

    We can miss God’s help by having too clear an idea of how it should look. We hope for a breakthrough and are handed something plain: say your prayers, go to bed, apologize, ask someone for advice. It feels almost insulting to a problem as serious as ours. What simple thing have you been too disappointed to try?
  actionStep: >-
    Recall a piece of sound, simple advice that you brushed aside. Say it aloud, ask God for the humility to try it, and set a reminder for when you will.
  promptId: growth-14

- date: 09-24
  title: The Carpenter’s Joke
  passageRef: Matthew 7:3-5
  passageText: "Why do you see the speck that is in your brother’s eye, but don’t consider the beam that is in your own eye? Or how will you tell your brother, ‘Let me remove the speck from your eye;’ and behold, the beam is in your own eye? You hypocrite! First remove the beam out of your own eye, and then you can see clearly to remove the speck out of your brother’s eye."
  reflection: |
    Jesus grew up around sawdust and timber, and he gets a joke out of both. A man with a roof beam sticking out of his face leans in, full of concern, to perform a delicate operation on his friend’s eye. “Let me remove the speck,” he says. The crowd must have laughed, and then, one by one, stopped laughing.

    Other people’s faults are so easy to see. We watch them from outside, while our own come with explanations attached. They are rude; we were tired. And the failing that irritates us most in someone else is quite often a chip off the one we are carrying. That makes irritation useful, if we will follow it back home.

    Jesus doesn’t conclude that we should all mind our own business. A speck in the eye hurts, and the brother does need help with it. He only sets the order: “First remove the beam out of your own eye, and then you can see clearly.” Someone who has lately been through that knows how tender an eye is and how hard it is to hold still. They come slowly, with clean hands, and they are the only sort of person any of us would let near.
  actionStep: >-
    Take the criticism you most want to make of someone and ask God, “Where do I do this?” Wait a minute, and confess whatever comes to mind.
  promptId: growth-08

- date: 09-25
  title: Back on the Wheel
  passageRef: Jeremiah 18:3-6
  passageText: "Then I went down to the potter’s house, and behold, he was making something on the wheels. When the vessel that he made of the clay was marred in the hand of the potter, he made it again another vessel, as seemed good to the potter to make it. Then Yahweh’s word came to me, saying, “House of Israel, can’t I do with you as this potter?” says Yahweh. Behold, as the clay in the potter’s hand, so are you in my hand, house of Israel."
  reflection: |
    God sends Jeremiah down the street to watch a man work. The prophet stands in the potter’s shop while the wheel turns and a jar rises under wet fingers. Then something goes wrong with it. The wall wobbles and slumps. The potter doesn’t reach for a fresh lump or even seem surprised. He presses the same clay together, and “he made it again another vessel.”

    The message is for a nation that has gone badly out of shape, and it carries a real warning. God has the right to undo what he has been building. But the verses that follow show that this clay has a say in things: if the people turn, he will change what he had planned for them. He is appealing to them to soften while there is time. Their answer, sadly, is that it’s no use.

    You may have said the same about some part of your life that hasn’t come out as intended, through your own fault or otherwise. Look again at where the jar was when it collapsed. It was “marred in the hand of the potter,” and it never left that hand. What he makes next may differ from the first design. Your part is to stay workable.
  actionStep: >-
    Crumple a piece of paper or foil, then shape it into a small bowl. As you do, pray, “Lord, I am still in your hands. Make me again.”
  promptId: journey-04

- date: 09-26
  title: The Friend of the Bridegroom
  passageRef: John 3:27-30
  passageText: "John answered, “A man can receive nothing unless it has been given him from heaven. You yourselves testify that I said, ‘I am not the Christ,’ but, ‘I have been sent before him.’ He who has the bride is the bridegroom; but the friend of the bridegroom, who stands and hears him, rejoices greatly because of the bridegroom’s voice. This, my joy, therefore is made full. He must increase, but I must decrease.”"
  reflection: |
    John the Baptist’s followers have come to tell him that his numbers are down. The man he vouched for is baptizing too, and everyone is going over there. They are indignant on his behalf and expect him to be hurt. They find him delighted.

    He explains by talking about a wedding. The bridegroom’s friend has a great deal to do beforehand, making arrangements and carrying messages. But when he hears the groom’s voice and sees the bride turn toward it, he doesn’t feel robbed. This is what all the work was for. “This, my joy, therefore is made full.” We often quote the next line in a grim tone, as if it were about gritting our teeth and disappearing, but John says it with a full heart: “He must increase, but I must decrease.”

    His freedom comes from two things he is sure of. Whatever he had was “given him from heaven,” and he is “not the Christ.” Both are true of you. When a student outgrows you, or a role passes to someone else, or a friend gets the attention, it may well sting. It can also be a relief to remember that the day never depended on your being at the center.
  actionStep: >-
    Congratulate someone who is doing well at something you also care about. Be specific, and leave yourself out of the message.
  promptId: gratitude-30

- date: 09-27
  title: The Friend Who Tells You
  passageRef: Proverbs 27:5-6
  passageText: "Better is open rebuke than hidden love. The wounds of a friend are faithful, although the kisses of an enemy are profuse."
  reflection: |
    Somebody once told you a thing you didn’t want to hear, and you may still be in their debt. Proverbs knows how that feels at the time and doesn’t hesitate to call it a wound. But it says that such wounds are “faithful,” while an enemy can afford to be lavish with kisses. Flattery costs nothing when you don’t care how a person ends up. The first saying goes further and faults “hidden love,” the affection that sees a friend heading for trouble and keeps silent so as not to spoil the evening.

    This gives no license to people who enjoy being blunt, and constant belittling is never friendship. You can recognize the faithful kind by the person it comes from. They have shown in many other ways that they are on your side. They say it to your face, they take no pleasure in it, and they are still there the next day. It probably cost them some sleep. If you have such a friend, the way you react will decide whether they ever risk it again. You needn’t agree on the spot. It is enough to thank them, take it home, and ask God whether it is true.
  actionStep: >-
    Ask a friend who loves you, “Is there anything you’ve been hesitant to tell me?” Whatever they answer, begin your reply with thanks.
  promptId: gratitude-09

- date: 09-28
  title: Apollos Gets a Lesson
  passageRef: Acts 18:24-26
  passageText: "Now a certain Jew named Apollos, an Alexandrian by race, an eloquent man, came to Ephesus. He was mighty in the Scriptures. This man had been instructed in the way of the Lord; and being fervent in spirit, he spoke and taught accurately the things concerning Jesus, although he knew only the baptism of John. He began to speak boldly in the synagogue. But when Priscilla and Aquila heard him, they took him aside, and explained to him the way of God more accurately."
  reflection: |
    The visiting preacher is brilliant, and two tentmakers in the congregation can tell that something is missing. Apollos comes from Alexandria, a city famous for its learning. He knows the Scriptures, he speaks with fire, and what he says about Jesus is accurate as far as it goes. But he has heard only part of the story, for he “knew only the baptism of John.”

    Priscilla and Aquila could have challenged him in the synagogue or shaken their heads about him on the way home. Luke says that “they took him aside.” In private, with his dignity intact, they filled in what he lacked. And this eloquent, educated man sat and learned from a couple who worked with their hands. Soon afterward he crossed to Greece with the church’s recommendation and was a great help to the believers there.

    It took grace on both sides of that table, and you will get turns at each. When someone has it partly wrong, begin from how much they have right, and choose a moment with no audience. When you are the one taken aside, remember that Apollos lost nothing by it. However long you have been a Christian, there is more to learn, and the person who knows it may have no title at all.
  actionStep: >-
    Ask a Christian whose background is unlike yours, “What is one thing you have learned about God?” Listen without adding your own.
  promptId: gratitude-23

# Faithful friends
- date: 09-29
  title: Jonathan Goes to the Woods
  passageRef: 1 Samuel 23:15-18
  passageText: "David saw that Saul had come out to seek his life. David was in the wilderness of Ziph in the wood. Jonathan, Saul’s son, arose, and went to David into the woods, and strengthened his hand in God. He said to him, “Don’t be afraid; for the hand of Saul my father won’t find you; and you will be king over Israel, and I will be next to you; and Saul my father knows that also.” They both made a covenant before Yahweh. Then David stayed in the woods, and Jonathan went to his house."
  reflection: |
    Saul has been hunting David every day without finding him, and Jonathan walks straight to the spot. He is the king’s son and the heir to the throne, with more to lose from David’s survival than anyone alive. David is hiding in the wilderness of Ziph, having just learned that a town he rescued was ready to hand him over. It is a good moment to see a friend’s face.

    Jonathan brings no troops, and he can’t stay. What he does is described in one phrase: he “strengthened his hand in God.” He repeats what God has already promised, “you will be king over Israel,” at a time when David may be finding it hard to remember. He doesn’t get everything right, for he imagines standing next to David on that day, and he will not live to see it. As far as we know, this is the last time they meet.

    Then he goes home, and David is still in the woods. You often can’t get a friend out of their trouble either, or be there as much as you would like. One visit can still count for a great deal if it leaves them holding more firmly to the God who does stay.
  actionStep: >-
    Send a voice message or note to a friend in a hard place. Remind them of one thing God has promised and one way you have seen him at work in them.
  promptId: gratitude-26

- date: 09-30
  title: He Will Finish It
  passageRef: Philippians 1:3-6
  passageText: "I thank my God whenever I remember you, always in every request of mine on behalf of you all, making my requests with joy, for your partnership in furtherance of the Good News from the first day until now; being confident of this very thing, that he who began a good work in you will complete it until the day of Jesus Christ."
  reflection: |
    Whenever the Philippians cross Paul’s mind, he finds that he is saying thank you. He is in prison, with plenty of time to remember. Their church began about ten years earlier with a few women praying by a river, a cloth dealer who insisted on having him to stay, and a jailer baptized in the middle of the night. They have stood by him “from the first day until now,” sending help when no other church did.

    They aren’t perfect. Before the letter ends he will have to plead with two of their leading members to get along, and he can’t come and sort things out himself. Yet he prays for them “with joy,” because he knows who started all this. Paul did the talking by that river, but it was the Lord who opened Lydia’s heart, and “he who began a good work in you will complete it.”

    We usually apply that verse to ourselves, and we may. Paul, though, is saying it about his friends. It is a restful way to love people. You can see what is unfinished in them without panic and without making them your project. God has the work in hand, his deadline is “the day of Jesus Christ,” and meanwhile you get to enjoy them.
  actionStep: >-
    Scroll through your recent messages and thank God for each of the first five people you see. Tell one of them that you did.
  promptId: journey-17
