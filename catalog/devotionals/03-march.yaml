# Returning to God
- date: 03-01
  title: Yet Even Now
  passageRef: Joel 2:12-13
  passageText: "“Yet even now,” says Yahweh, “turn to me with all your heart, and with fasting, and with weeping, and with mourning.” Tear your heart, and not your garments, and turn to Yahweh, your God; for he is gracious and merciful, slow to anger, and abundant in loving kindness, and relents from sending calamity."
  reflection: |
    Locusts had stripped the land of Judah down to the bark. Joel describes ruined vines, bewildered cattle and a temple with no grain left to offer, and he hears in the disaster a warning of a greater reckoning to come. Just when it seems far too late for anything to be done, God speaks, and he begins, “Yet even now.”

    People in that culture tore their clothes to show grief. It was a powerful gesture, and like any gesture it could be made without much going on underneath. “Tear your heart,” says Joel. He still calls for fasting and tears, but he wants the outward signs to be true. And he gives a reason for coming back that has nothing to do with locusts. God is “gracious and merciful, slow to anger.” It is safe to be broken open in front of someone like that.

    The longer we have drifted, the more awkward returning seems, as with a letter that has gone unanswered for so long that we are ashamed to write. We can lose years to that embarrassment. However late it feels to you, the invitation has today’s date on it.
  actionStep: >-
    Turn your chair, or your whole body, to face the other way. Tell God one thing you are turning from, and that you are turning to him.
  promptId: journey-10

- date: 03-02
  title: A Heart Made from Scratch
  passageRef: Psalm 51:10-12
  passageText: "Create in me a clean heart, O God. Renew a right spirit within me. Don’t throw me from your presence, and don’t take your Holy Spirit from me. Restore to me the joy of your salvation. Uphold me with a willing spirit."
  reflection: |
    David asks for something only the Creator can do. The heading of this psalm ties it to the worst chapter of his life, when he took Bathsheba, arranged her husband’s death and carried on as king until the prophet Nathan confronted him. He has already begged to be washed. Now he sees that the trouble goes deeper than a stain, and he prays, “Create in me a clean heart.”

    It is striking how few promises he makes about doing better. He has learned what his own resolve is worth. Every verb in these lines is something for God to do: create, renew, restore, uphold. What he dreads most is losing God’s presence, and he even dares to ask for “the joy of your salvation” back. The harm he did to others was real, and its consequences stayed with him. Forgiveness did not erase that history, but it gave him a future with God.

    When you meet the same ugly thing in yourself yet again, another vow may be of little use. Make what amends you can. Then ask the one who made a world out of nothing to make in you what is not there yet.
  actionStep: >-
    Pray these three verses aloud. After “Create in me,” pause and name the particular quality you lack and are asking God to make.
  promptId: growth-04

- date: 03-03
  title: The Father Runs
  passageRef: Luke 15:20-24
  passageText: "He arose, and came to his father. But while he was still far off, his father saw him, and was moved with compassion, and ran, and fell on his neck, and kissed him. The son said to him, ‘Father, I have sinned against heaven and in your sight. I am no longer worthy to be called your son.’ But the father said to his servants, ‘Bring out the best robe, and put it on him. Put a ring on his hand, and sandals on his feet. Bring the fattened calf, kill it, and let’s eat, and celebrate; for this, my son, was dead, and is alive again. He was lost, and is found.’ Then they began to celebrate."
  reflection: |
    The son has a speech ready, and he never gets to finish it. He composed it among the pigs, after the inheritance was gone: first a confession, then a proposal that he be taken on as a hired hand. It was hunger as much as sorrow that started him home. He has presumably been rehearsing for miles.

    But “while he was still far off,” his father sees him and runs. The embrace comes before a word has been said, while the boy still smells of his last job. He manages the confession. Before he can reach the part about working for wages, his father is calling for a robe, a ring and sandals, and sending someone to see about dinner. There will be no trial period. Jesus told this story to people who were complaining that he welcomed sinners, so that they would know what God is like.

    Many of us come back to God with a repayment plan. We will keep to the edges for a while and be very good, and eventually we may feel entitled to relax. Say your honest sorry, with whatever mixed motives brought you. Then let yourself be interrupted.
  actionStep: >-
    Tell God in one sentence what you are sorry for, and add no promises. Put on a coat or wrap up in a blanket, and remember the best robe.
  promptId: scripture-26

- date: 03-04
  title: Hiding Among the Trees
  passageRef: Genesis 3:8-10
  passageText: "They heard Yahweh God’s voice walking in the garden in the cool of the day, and the man and his wife hid themselves from the presence of Yahweh God among the trees of the garden. Yahweh God called to the man, and said to him, “Where are you?” The man said, “I heard your voice in the garden, and I was afraid, because I was naked; so I hid myself.”"
  reflection: |
    The first question God asks in the Bible is “Where are you?” The man and the woman have eaten the fruit, and the sound of the Lord in the garden, which ought to have been the best part of the day, sends them into the bushes. They are using the trees he gave them to keep him from seeing them.

    God hardly needs help locating them. He could begin with the charge, and he will come to it soon enough. But he walks, and calls, and leaves room for an answer. The one he gets is the first mention of fear in Scripture: “I was afraid, because I was naked; so I hid myself.” Blame and painful consequences follow. So does a small, tender detail, for before they leave the garden, God makes them better clothes than the leaves they had sewn.

    Shame still gives the same advice, which is to stay out of sight until you are presentable. We hide in busyness, or in being fine, or by letting prayer lapse. And God still comes looking. His question can be answered from exactly where you are, even if the truthful reply is that you are behind a tree.
  actionStep: >-
    Answer God’s question in three plain sentences, spoken or written. Start each one with “Lord, I am.”
  promptId: growth-20

- date: 03-05
  title: Walking in the Light
  passageRef: 1 John 1:7-9
  passageText: "But if we walk in the light, as he is in the light, we have fellowship with one another, and the blood of Jesus Christ, his Son, cleanses us from all sin. If we say that we have no sin, we deceive ourselves, and the truth is not in us. If we confess our sins, he is faithful and righteous to forgive us the sins, and to cleanse us from all unrighteousness."
  reflection: |
    Walking in the light cannot mean never sinning, because John says that the people who walk there are being cleansed from sin as they go. It means living where things can be seen. Some in his day were claiming to be beyond all that, and he tells them bluntly that they are fooling themselves. He does not suggest that they have fooled anyone else.

    The alternative is simple: “If we confess our sins.” We call the thing what God calls it, without the usual explanations. And the outcome is certain, for he is “faithful and righteous to forgive.” Mere leniency would leave us wondering about God’s mood. John rests our pardon on God’s reliability and on the blood of Jesus, and neither of those varies from day to day.

    One result comes as a surprise. Step into the light, John says, and “we have fellowship with one another.” Keeping up appearances is lonely, since any affection we receive seems to be addressed to someone else. When one person admits to being a sinner in need of mercy, others often breathe out and move a little closer.
  actionStep: >-
    Confess one specific thing to God, leaving out the word “but.” If it hurt someone, draft the first sentence of an apology.
  promptId: growth-19

- date: 03-06
  title: Higher Than Our Grudges
  passageRef: Isaiah 55:6-9
  passageText: "Seek Yahweh while he may be found. Call on him while he is near. Let the wicked forsake his way, and the unrighteous man his thoughts. Let him return to Yahweh, and he will have mercy on him, to our God, for he will freely pardon. “For my thoughts are not your thoughts, and your ways are not my ways,” says Yahweh. For as the heavens are higher than the earth, so are my ways higher than your ways, and my thoughts than your thoughts."
  reflection: |
    “My thoughts are not your thoughts” is usually quoted when something terrible has happened and nobody can explain it. In Isaiah, the thing that needs explaining is how readily God forgives. The prophet has just invited the wicked, of all people, to come home, and promised that the Lord “will freely pardon.” The next word is “For.”

    We know how we would handle it. Someone who had ignored us for years and then turned up in need would be made to feel it. We might forgive in installments, keeping a little back for later use. The exiles, who knew what they had done, could only assume that God was much the same. He replies that the distance between his way of dealing with offenders and theirs is the distance from the ground to the sky.

    This is why the returning person is told to forsake “his thoughts” as well as his ways. Among the thoughts you may have to give up is your own estimate of how much mercy you can expect. You based it on human beings. God is near today, and the sensible thing is to call on him and find out how far off you were.
  actionStep: >-
    Find the highest thing you can see from where you are. While you look at it, name something you doubt God can pardon, and ask him to.
  promptId: scripture-27

- date: 03-07
  title: Seven Words from the Back
  passageRef: Luke 18:10-14
  passageText: "Two men went up into the temple to pray; one was a Pharisee, and the other was a tax collector. The Pharisee stood and prayed to himself like this: ‘God, I thank you that I am not like the rest of men, extortionists, unrighteous, adulterers, or even like this tax collector. I fast twice a week. I give tithes of all that I get.’ But the tax collector, standing far away, wouldn’t even lift up his eyes to heaven, but beat his breast, saying, ‘God, be merciful to me, a sinner!’ I tell you, this man went down to his house justified rather than the other; for everyone who exalts himself will be humbled, but he who humbles himself will be exalted."
  reflection: |
    The Pharisee in Jesus’ story is probably telling the truth. He really is honest in business and faithful at home, he fasts more than is required, and he gives a tenth of everything. He would make an excellent neighbor. But his prayer asks for nothing, and partway through it his eyes wander across the temple to someone who makes him feel even better.

    That other man is looking at the floor. He has made his living from an unjust system and has no good deeds to mention. He compares himself with nobody. “God, be merciful to me, a sinner!” is all he says, and Jesus announces that he is the one who “went down to his house justified.” He came needing something and went home with it.

    The story has a trap in it, for we can easily finish reading and thank God that we are not like that Pharisee. Ranking ourselves is a hard habit to break, whether we come out on top or at the bottom. The way out is to stop glancing sideways and make the short prayer our own. It has room in it for both men, if the first would only ask.
  actionStep: >-
    Pray the tax collector’s seven words slowly, five times. Use them again today whenever you catch yourself measuring against someone else.
  promptId: growth-10

# The depth of mercy
- date: 03-08
  title: God Introduces Himself
  passageRef: Exodus 34:5-8
  passageText: "Yahweh descended in the cloud, and stood with him there, and proclaimed Yahweh’s name. Yahweh passed by before him, and proclaimed, “Yahweh! Yahweh, a merciful and gracious God, slow to anger, and abundant in loving kindness and truth, keeping loving kindness for thousands, forgiving iniquity and disobedience and sin; and who will by no means clear the guilty, visiting the iniquity of the fathers on the children, and on the children’s children, on the third and on the fourth generation.” Moses hurried and bowed his head toward the earth, and worshiped."
  reflection: |
    Asked to show his glory, God responds by describing his character. The timing matters. Israel has just made a golden calf, within weeks of promising to be faithful, and Moses has smashed the tablets of the covenant. He climbs the mountain again with two blank stones. If ever there were a day for God to lead with his anger, this is it.

    The first thing he says about himself is “merciful and gracious.” He is slow to be provoked and overflowing with loyal love. He forgives, and he names three kinds of wrong so that nobody will think theirs has been left out. He also refuses to “clear the guilty” as though evil did not matter, and the hard words about children and grandchildren face the fact that sin’s damage runs down through families. Later, through Ezekiel, he insists that no child bears a parent’s guilt. Even here the scales are wildly uneven: three or four generations on one side, “thousands” on the other.

    Israel’s poets and prophets quoted these words back to God for centuries. We all carry some picture of him, assembled from parents, preachers and our own fears. Where yours differs from his own account, believe his.
  actionStep: >-
    Learn the phrase “merciful and gracious God, slow to anger” by heart. Bow your head, as Moses did, and say it to him.
  promptId: scripture-03

- date: 03-09
  title: The Weight of Keeping Silent
  passageRef: Psalm 32:3-5
  passageText: "When I kept silence, my bones wasted away through my groaning all day long. For day and night your hand was heavy on me. My strength was sapped in the heat of summer. I acknowledged my sin to you. I didn’t hide my iniquity. I said, I will confess my transgressions to Yahweh, and you forgave the iniquity of my sin."
  reflection: |
    A secret takes a lot of carrying. David remembers a time when he had done wrong and would not say so, and he describes it in terms of the body. He ached. He felt a pressure that never lifted, day or night, and his energy dried up like a field in a heat wave. He was saying nothing and “groaning all day long.”

    Plenty of exhaustion has no connection with guilt, and the Bible warns us against assuming that it does. But David knew what his was about. In hindsight he recognizes the heaviness as God’s hand, refusing to let him get comfortable at a distance. At last he makes up his mind: “I will confess my transgressions to Yahweh.” The misery has taken two full verses to describe, and the remedy is over in half a line: “and you forgave.” He seems barely to have opened his mouth.

    We put off such conversations because we imagine how dreadful they will be, and so we live for months with something worse. A little later in the psalm, David calls God his hiding place. All that time he had been hiding from the safest person he knew.
  actionStep: >-
    Hold a heavy book while you tell God something you have avoided saying. Set it down and read the last sentence of the passage aloud.
  promptId: gratitude-08

- date: 03-10
  title: The Stones Go Unthrown
  passageRef: John 8:7-11
  passageText: "But when they continued asking him, he looked up and said to them, “He who is without sin among you, let him throw the first stone at her.” Again he stooped down and wrote on the ground with his finger. They, when they heard it, being convicted by their conscience, went out one by one, beginning from the oldest, even to the last. Jesus was left alone with the woman where she was, in the middle. Jesus, standing up, saw her and said, “Woman, where are your accusers? Did no one condemn you?” She said, “No one, Lord.” Jesus said, “Neither do I condemn you. Go your way. From now on, sin no more.”"
  reflection: |
    The men who drag a woman into the temple courts are not very interested in her. They say she was caught in adultery, though the man involved is nowhere to be seen. She is bait. If Jesus spares her, they can accuse him of setting aside the law, and her terror is a price they are willing to pay.

    He bends down and writes in the dust, which at least draws the stares away from her. When he does speak, he invites anyone “who is without sin” to go first, and then he looks down again, leaving each man alone with his memory. The oldest leave soonest. Finally the only person qualified to throw a stone is the only one still there, and he is the first in the story to speak to her.

    “Neither do I condemn you,” he says, and then, “From now on, sin no more.” He means both, and the order is important. She is given her life back before she has had any chance to improve it. If you have been trying to change in order to escape his condemnation, start where she did, with the verdict already spoken.
  actionStep: >-
    Close your hand around a pebble or a coin and think of someone you have been condemning, even yourself. Pray for that person, and put it down.
  promptId: scripture-15

- date: 03-11
  title: To the Bottom of the Sea
  passageRef: Micah 7:18-19
  passageText: "Who is a God like you, who pardons iniquity, and passes over the disobedience of the remnant of his heritage? He doesn’t retain his anger forever, because he delights in loving kindness. He will again have compassion on us. He will tread our iniquities under foot; and you will cast all their sins into the depths of the sea."
  reflection: |
    Micah ends his book with a question: “Who is a God like you?” Other nations boasted that their gods were unrivaled in battle. What leaves this prophet amazed is that the Lord pardons. He has spent seven chapters exposing land grabs, bribed judges and rigged scales, so he knows just how much there is to forgive.

    God does it, he says, “because he delights in loving kindness.” Anger is something God lays down, and mercy is what he enjoys. Then Micah borrows a scene from the exodus. Pharaoh’s army once chased Israel to the shore and ended up beneath the waves, never to give another order. This time the pursuers are the people’s own sins. God treats them as the enemies of those he loves, tramples them and throws them “into the depths of the sea.” The people themselves are left standing on the beach, free.

    Some of us keep rowing out to the spot. We confessed the thing long ago, did what we could to repair it, and still lean over the side trying to make out its shape. When the memory comes today, let it remind you of who sank it, and turn the boat toward shore.
  actionStep: >-
    With a wet finger, write on the side of a sink one word for a sin already confessed. Rinse it away and praise God for delighting in mercy.
  promptId: gratitude-20

- date: 03-12
  title: While We Were Yet Sinners
  passageRef: Romans 5:6-8
  passageText: "For while we were yet weak, at the right time Christ died for the ungodly. For one will hardly die for a righteous man. Yet perhaps for a righteous person someone would even dare to die. But God commends his own love toward us, in that while we were yet sinners, Christ died for us."
  reflection: |
    Paul stops to think about who a person might be willing to die for. Would anyone do it even for a righteous man? Hardly ever, he says, and then allows that someone very brave just might. Human love at its greatest height can just about reach that far, and it needs a worthy object to get there.

    Then he sets down the people for whom Christ died, and the list reads “weak,” “ungodly,” “sinners.” A couple of verses later he adds enemies. There had been no sign of improvement, and no one had asked for help. Paul calls this “the right time.” He could speak from experience, having been loved by Christ while he was still hunting down Christ’s friends. He tells the Romans all this because they will face suffering, and he wants them to be sure that their hope will hold.

    On a bad day it is natural to check how God feels about you by looking at how you have behaved, or at how things are going. Both readings change constantly. Paul directs you to a fixed point. God’s love was shown when there was nothing in you to encourage it, so today’s failures can hardly have taken it by surprise.
  actionStep: >-
    Say aloud, “While I was yet a sinner, Christ died for me.” Then send the last verse to someone who is being hard on themselves.
  promptId: gratitude-14

- date: 03-13
  title: A Place for Mephibosheth
  passageRef: 2 Samuel 9:6-8
  passageText: "Mephibosheth, the son of Jonathan, the son of Saul, came to David, and fell on his face, and showed respect. David said, “Mephibosheth.” He answered, “Behold, your servant!” David said to him, “Don’t be afraid; for I will surely show you kindness for Jonathan your father’s sake, and will restore to you all the land of Saul your father. You will eat bread at my table continually.” He bowed down, and said, “What is your servant, that you should look at such a dead dog as I am?”"
  reflection: |
    A summons from the king could mean only one thing to the grandson of Saul. New dynasties got rid of the old one’s heirs. Mephibosheth had been five years old when his father and grandfather died in battle, and a fall during the family’s flight had left him unable to walk properly. David’s messengers found him living in someone else’s house, far from the capital. Now he lies face down before David.

    The king says his name, and then, “Don’t be afraid.” Long ago David made a promise to his friend Jonathan, and he has been searching for someone to keep it to. Jonathan’s son will have the family land back, and more than that: “You will eat bread at my table continually.” Mephibosheth can only call himself “a dead dog.” David does not stay to debate it. He starts making the arrangements, and the chapter ends with the man eating among the king’s sons.

    God’s kindness to us also rests on a promise made before we knew anything about it, and we are welcomed for the sake of his Son. Your low opinion of yourself may take a long while to heal. Come to the table in the meantime.
  actionStep: >-
    Set a proper place for your next meal, even if you are eating alone. As you sit down, thank God that you are expected at his table.
  promptId: gratitude-18

- date: 03-14
  title: Do You See This Woman?
  passageRef: Luke 7:44-48
  passageText: "Turning to the woman, he said to Simon, “Do you see this woman? I entered into your house, and you gave me no water for my feet, but she has wet my feet with her tears, and wiped them with the hair of her head. You gave me no kiss, but she, since the time I came in, has not ceased to kiss my feet. You didn’t anoint my head with oil, but she has anointed my feet with ointment. Therefore I tell you, her sins, which are many, are forgiven, for she loved much. But one to whom little is forgiven, loves little.” He said to her, “Your sins are forgiven.”"
  reflection: |
    Simon has already formed his opinion of her, so it is an odd question for Jesus to ask: “Do you see this woman?” What Simon has seen is a reputation. She has come uninvited into his house, wept over his guest’s feet and let down her hair to dry them, and he has concluded that a real prophet would have pulled away.

    Jesus, facing her while he talks to him, goes through the evening item by item. Simon provided no water, no kiss of greeting and no oil. She has supplied all three in her own fashion, and has turned out to be the true host. He has just told a story about two canceled debts, in which the one who was let off more loved more. Her extravagance is how forgiveness looks once it has sunk in. Then he says it to her directly, with the whole table listening: “Your sins are forgiven.”

    Simon’s trouble is that he thinks his own debt is small, and so he is merely polite. If your faith has become correct and a little cool, you need no scandalous past to warm it. An honest look at what you have been forgiven will do.
  actionStep: >-
    Recall one particular thing God has forgiven you. Thank him in a way that is a little less reserved than usual: kneel, sing or say it out loud.
  promptId: gratitude-08

# The way of the servant
- date: 03-15
  title: Bruised Reed, Dim Wick
  passageRef: Isaiah 42:1-4
  passageText: "Behold, my servant, whom I uphold, my chosen, in whom my soul delights: I have put my Spirit on him. He will bring justice to the nations. He will not shout, nor raise his voice, nor cause it to be heard in the street. He won’t break a bruised reed. He won’t quench a dimly burning wick. He will faithfully bring justice. He will not fail nor be discouraged, until he has set justice in the earth, and the islands wait for his law."
  reflection: |
    A cracked reed is no good for anything, and there are thousands more along the riverbank. A wick that has begun to smoke is quickly pinched out and replaced. Anybody with important work to do would discard both without a thought, and the servant whom God presents here has the most important work there is. He is to “bring justice to the nations.”

    The exiles who first heard this knew how world-changers operated. They came with armies and proclamations, and fragile things got stepped on. This one “will not shout.” He moves so carefully that the reed is still standing when he has passed, and he cups his hand around the last of the flame. His gentleness should not be mistaken for a lack of resolve, for he “will not fail nor be discouraged” until the farthest coasts are put right. Matthew, describing Jesus among the sick, could find no better words for him than these.

    You may feel that your faith is giving off more smoke than light at present. Christ has no plans to replace you with someone brighter. And as he tends you, he will teach you to lower your voice around other people’s bruises.
  actionStep: >-
    Think of someone who seems close to their limit. Tell them that something you asked of them can wait, or send a gentle word that asks for nothing.
  promptId: scripture-09

- date: 03-16
  title: Not So Among You
  passageRef: Mark 10:42-45
  passageText: "Jesus summoned them, and said to them, “You know that they who are recognized as rulers over the nations lord it over them, and their great ones exercise authority over them. But it shall not be so among you, but whoever wants to become great among you shall be your servant. Whoever of you wants to become first among you, shall be bondservant of all. For the Son of Man also came not to be served, but to serve, and to give his life as a ransom for many.”"
  reflection: |
    James and John have just asked for the two best seats in the kingdom, and the other ten are furious, quite possibly because they had hoped for those seats themselves. All this comes directly after Jesus has told them that he is going to Jerusalem to be killed. He calls the whole squabbling group over.

    They know how power works, he says. They have watched the rulers of nations “lord it over them,” and have hated it, and yet their dream is to have a turn. “It shall not be so among you.” He lets them keep their wish to be great and tells them where greatness is to be found, down among the people who carry things and clean up. His only argument is his own life. The one person with a right to be waited on came “to serve, and to give his life as a ransom for many.”

    Nearly everyone has a little power over somebody: a new colleague, a child, a cashier who is obliged to be pleasant. How we behave in those small kingdoms shows which kind of ruler we admire. Ask what would make that person’s day easier, and use your position to bring it about.
  actionStep: >-
    Ask someone who usually helps you, “What is one thing I could do for you today?” Take the answer seriously.
  promptId: growth-18

- date: 03-17
  title: A Word for the Weary
  passageRef: Isaiah 50:4-7
  passageText: "The Lord Yahweh has given me the tongue of those who are taught, that I may know how to sustain with words him who is weary. He awakens morning by morning, he awakens my ear to hear as those who are taught. The Lord Yahweh has opened my ear. I was not rebellious. I have not turned back. I gave my back to those who beat me, and my cheeks to those who plucked off the hair. I didn’t hide my face from shame and spitting. For the Lord Yahweh will help me. Therefore I have not been confounded. Therefore I have set my face like a flint, and I know that I won’t be disappointed."
  reflection: |
    Knowing what to say to an exhausted person is a rare skill, and the servant in Isaiah tells us where he learned it. Every day God wakes him, and what gets woken first is his ear. He listens like a pupil, “morning by morning,” and from that listening comes the ability “to sustain with words him who is weary.”

    His education has had another part. Staying faithful to what he heard has brought him blows, insults and spit. He has not run from his calling or paid anyone back, because he is sure that God will vindicate him. Christians recognize Jesus here, who set out for Jerusalem knowing what waited there. This was a mission freely accepted, and it lays no duty on anyone to remain with an abuser. It does mean that when he invites the weary to come to him, he speaks as someone who has been hurt.

    We often reach for words too soon, and tired people end up having to be gracious about our advice. The servant’s order is worth copying. Listen to God before the day gets loud, then listen to your friend. Whatever you say after that will probably be shorter, and more likely to help.
  actionStep: >-
    Ask God to bring one weary person to mind, and wait a minute in silence. Send them a single kind sentence with no advice in it.
  promptId: growth-09

- date: 03-18
  title: The Towel and the Basin
  passageRef: John 13:3-5
  passageText: "Jesus, knowing that the Father had given all things into his hands, and that he came from God, and was going to God, arose from supper, and laid aside his outer garments. He took a towel and wrapped a towel around his waist. Then he poured water into the basin, and began to wash the disciples’ feet and to wipe them with the towel that was wrapped around him."
  reflection: |
    John introduces the washing of the disciples’ feet as though he were leading up to a coronation. Jesus knows that the Father has put everything into his hands. He knows that he has come from God and is returning to God. And so, with all things in his hands, he gets up from supper and picks up a towel.

    Washing feet was a job for the lowest servant in the house, and evidently none of the disciples had volunteered. John records each movement, the way you remember something you could hardly believe you were seeing: the outer clothes laid aside, the water poured, the slow progress around the room. Judas is still present, and his feet are washed with the rest. By the next evening Jesus will have laid aside his life, and they will begin to understand.

    It is usually insecurity that keeps us from lowly jobs. We are afraid that if we are seen doing them, people will think that is all we are. Jesus could kneel because he knew where he came from and where he was going, and no task could alter either. The surer you become that you belong to God, the fewer things will be beneath you.
  actionStep: >-
    Find the small, unpleasant job that everyone has been leaving, such as the trash or the sink. Do it now and do not mention it.
  promptId: growth-21

- date: 03-19
  title: The Fast God Chooses
  passageRef: Isaiah 58:6-8
  passageText: "Isn’t this the fast that I have chosen: to release the bonds of wickedness, to undo the straps of the yoke, to let the oppressed go free, and that you break every yoke? Isn’t it to distribute your bread to the hungry, and that you bring the poor who are cast out to your house? When you see the naked, that you cover him; and that you not hide yourself from your own flesh? Then your light will break out as the morning, and your healing will appear quickly; then your righteousness shall go before you, and Yahweh’s glory will be your rear guard."
  reflection: |
    The people had been fasting, and they wanted to know why God seemed unimpressed. They bowed their heads, wore sackcloth and turned up daily to seek him. Through Isaiah he points out that on those very days they were driving their workers hard and quarreling with each other. Their hunger was doing nobody any good.

    So he describes a fast he would enjoy. It still involves going without bread, but now the bread ends up in someone else’s mouth. Straps are untied, the homeless are brought indoors, and a cold person gets a coat. God asks for immediate relief and also for the kind of change that will “break every yoke,” so that the same people are not crushed again tomorrow. To a community that lives this way he promises a dawn, and his own glory bringing up the rear.

    One phrase comes especially close: “not hide yourself from your own flesh.” Few of us refuse the needy outright. We arrange not to run into them, and sometimes they are our own relatives. If you give something up for God, follow it through and see that the money or the time reaches a person who needs it.
  actionStep: >-
    Give the price of one meal to a group that feeds people, or set aside some food from your own shelf to donate.
  promptId: scripture-22

- date: 03-20
  title: All the Way Down
  passageRef: Philippians 2:5-8
  passageText: "Have this in your mind, which was also in Christ Jesus, who, existing in the form of God, didn’t consider equality with God a thing to be grasped, but emptied himself, taking the form of a servant, being made in the likeness of men. And being found in human form, he humbled himself, becoming obedient to the point of death, yes, the death of the cross."
  reflection: |
    Paul tells the story of Jesus as one long walk down a staircase. It starts at the very top, with Christ “existing in the form of God.” He does not treat that as an advantage to be clutched. He steps down into a human life, and down again to the position of a servant, and down to death. Paul pauses on the bottom step as though he can still scarcely take it in: “yes, the death of the cross,” the one Rome used for slaves and rebels.

    Nobody pushed him. He “emptied himself” and “humbled himself,” freely, and in doing so he showed us what God has always been like. The verses that follow tell how the Father raised him to the highest place.

    What prompted these magnificent lines was some friction in a local church. People in Philippi were looking out for their own interests, and Paul thought that the whole story of the incarnation was the right thing to bring to bear on it. So it may apply to your current disagreement as well. What are you gripping there: the credit, the last word, your usual way of doing things? With Christ so far down the stairs, you could afford one step.
  actionStep: >-
    Choose one minor matter in which you have been insisting on your own way. Tell the other person, “Let’s do it your way,” and mean it.
  promptId: growth-23

- date: 03-21
  title: What Would It Profit?
  passageRef: Mark 8:34-36
  passageText: "He called the multitude to himself with his disciples, and said to them, “Whoever wants to come after me, let him deny himself, and take up his cross, and follow me. For whoever wants to save his life will lose it; and whoever will lose his life for my sake and the sake of the Good News will save it. For what does it profit a man, to gain the whole world, and forfeit his life?”"
  reflection: |
    Peter had just recognized Jesus as the Messiah, and then tried to talk him out of suffering. In response Jesus calls the whole crowd over, because he wants nobody to follow him under a misunderstanding. Anyone who comes must “take up his cross.” His hearers knew what that looked like. A man carrying a crossbeam through the streets had no further plans of his own.

    To deny yourself, in this sense, is to stop treating yourself as the one in charge. It is quite different from despising yourself, or accepting whatever cruelty someone cares to inflict. Jesus’ whole argument depends on your life being precious, worth more than “the whole world.” He simply knows that it cannot be kept by hoarding. People who devote themselves to their own safety and advantage end up with less and less of a self to protect, while those who spend themselves for him come alive.

    For some Christians this has meant martyrdom. For most it comes in small coins: telling a truth that costs you, keeping an inconvenient promise, being known as his when silence would be easier. One of those will probably be asked of you today, and he will be just ahead.
  actionStep: >-
    Draw a small cross on a piece of paper. Beside it, name one costly, right thing you will do today for Jesus’ sake.
  promptId: journey-29

# Near the cross
- date: 03-22
  title: She Did What She Could
  passageRef: Mark 14:6-9
  passageText: "But Jesus said, “Leave her alone. Why do you trouble her? She has done a good work for me. For you always have the poor with you, and whenever you want to, you can do them good; but you will not always have me. She has done what she could. She has anointed my body beforehand for the burying. Most certainly I tell you, wherever this Good News may be preached throughout the whole world, that which this woman has done will also be spoken of for a memorial of her.”"
  reflection: |
    The room still smelled of perfume when the criticism began. A woman had come in during a meal at Bethany, broken open a jar of nard worth most of a year’s wages and poured it all over Jesus’ head. Some of the guests did the arithmetic aloud. Think what that could have done for the poor.

    “Leave her alone,” says Jesus. He takes it for granted that they should help the poor, and points out that they can do so any day they like. But he is about to die, and of all the people at the table, she has done something that fits the hour. In Mark’s account, the women who bring spices to his tomb will arrive too late to use them. Whether or not she knew what was coming, he receives her gift as his burial rite and promises that it will be told all over the world. By reading of her today, you are part of that promise.

    His praise for her is wonderfully modest: “She has done what she could.” She could not stop the plot or prevent the cross. Often we cannot change what is coming for someone we love, either. We can still bring what we have, while there is time.
  actionStep: >-
    Think of something loving you have been saving to say to someone one day. Call or write and say it now.
  promptId: gratitude-29

- date: 03-23
  title: Given for You
  passageRef: Luke 22:17-20
  passageText: "He received a cup, and when he had given thanks, he said, “Take this, and share it among yourselves, for I tell you, I will not drink at all again from the fruit of the vine, until God’s Kingdom comes.” He took bread, and when he had given thanks, he broke, and gave it to them, saying, “This is my body which is given for you. Do this in memory of me.” Likewise, he took the cup after supper, saying, “This cup is the new covenant in my blood, which is poured out for you.”"
  reflection: |
    On the night he was betrayed, Jesus gave thanks. Luke mentions it twice, once over a cup and once over the bread. It was the Passover meal, when Israel remembered being brought out of slavery, and he had been longing to share it with these friends. He knew what the morning would bring, and he knew who at the table would help to bring it.

    Before anyone can seize his life, he hands it over himself. “This is my body which is given for you.” The cup is “the new covenant,” the one Jeremiah had promised, in which God would forgive his people and write his ways on their hearts. Those who first received it were hardly at their best. Within a few verses they are arguing about which of them is greatest, and before dawn Peter will have denied knowing him. Jesus says “for you” to these very people.

    Christians have kept this meal ever since, in cathedrals and in prison cells, under several names. He knew how forgetful we are, and he left us something to take in our hands. When you next come to it, listen for those two words, and believe that they include you.
  actionStep: >-
    Find out when you can next join a church at the Lord’s table, and put it on your calendar. Thank Jesus now for the words “for you.”
  promptId: gratitude-04

- date: 03-24
  title: Stay Here with Me
  passageRef: Matthew 26:36-39
  passageText: "Then Jesus came with them to a place called Gethsemane, and said to his disciples, “Sit here, while I go there and pray.” He took with him Peter and the two sons of Zebedee, and began to be sorrowful and severely troubled. Then he said to them, “My soul is exceedingly sorrowful, even to death. Stay here, and watch with me.” He went forward a little, fell on his face, and prayed, saying, “My Father, if it is possible, let this cup pass away from me; nevertheless, not what I desire, but what you desire.”"
  reflection: |
    In Gethsemane, Jesus asks his friends to keep him company. He has always been the one others leaned on, and now he tells three of them, “My soul is exceedingly sorrowful, even to death.” He makes no effort to appear composed. If the sinless Son of God could be “severely troubled,” then distress is no sign that your faith has failed.

    A few steps farther on, he falls on his face and asks for a way out. The request is real: “let this cup pass away from me.” He says it to “My Father,” still using the name of love, and only after saying it does he go on to “not what I desire, but what you desire.” Matthew tells us that he prayed this three times. Even for Jesus, surrender was something to be returned to through the night. The cup was not removed, and he rose and went to meet it for our sake.

    We tend to manage just one half of his prayer. Either we demand our own way, or we hurry to sound resigned without ever admitting what we want. You may say both halves, as often as you need to, and ask someone to sit nearby.
  actionStep: >-
    Tell God exactly what you want in one hard matter, then entrust it to him. Ask one friend to pray about it with you.
  promptId: growth-14

- date: 03-25
  title: Still My God
  passageRef: Psalm 22:1-5
  passageText: "My God, my God, why have you forsaken me? Why are you so far from helping me, and from the words of my groaning? My God, I cry in the daytime, but you don’t answer; in the night season, and am not silent. But you are holy, you who inhabit the praises of Israel. Our fathers trusted in you. They trusted, and you delivered them. They cried to you, and were delivered. They trusted in you, and were not disappointed."
  reflection: |
    The Bible contains a prayer for people who feel that God has left them, and Jesus prayed it from the cross. Long before that, it was the cry of a sufferer who had called out day and night and heard nothing back. “Why have you forsaken me?” Israel put that question in its hymnbook and sang it in worship.

    The psalm lurches between pain and memory. God is holy. The ancestors trusted him, and they were rescued; the word “trusted” comes three times, as if the psalmist were pressing on a bruise. Those old stories give him hope, and they also make it worse, for why them and not him? He cannot reconcile what he believes with what he is living through, so he says both. Through it all he keeps calling the absent one “My God.”

    Much later the psalm turns to praise, and declares that God had heard after all. But it takes twenty-one verses to get there, and nobody hurries it. If you are still at the first line, you may stay as long as is truthful. Christ has been to that very place, and so even there you are praying with him.
  actionStep: >-
    Read these verses aloud, for yourself or for someone who feels abandoned. If they are your own words today, tell one person you trust.
  promptId: scripture-20

- date: 03-26
  title: It Was Ours He Carried
  passageRef: Isaiah 53:4-6
  passageText: "Surely he has borne our sickness and carried our suffering; yet we considered him plagued, struck by God, and afflicted. But he was pierced for our transgressions. He was crushed for our iniquities. The punishment that brought our peace was on him; and by his wounds we are healed. All we like sheep have gone astray. Everyone has turned to his own way; and Yahweh has laid on him the iniquity of us all."
  reflection: |
    The speakers in this poem are admitting that they got someone completely wrong. They had watched God’s servant suffer and drawn the usual conclusion, that he must have done something to deserve it. “We considered him plagued, struck by God.” They kept their distance. Only later did they look closely at the load on his back and recognize their own belongings.

    You can hear the discovery in the pronouns. It was “our suffering” he carried, and “our transgressions” for which he was pierced. They had wandered off like sheep, each with his head down, following the next mouthful, and all that straying was gathered up and laid on one who had never strayed. What came back to them in exchange was peace. From the earliest days, Christians have read these lines and seen Jesus, who took up the burden willingly.

    The church has spent centuries pondering how his wounds heal us, and has never come to the end of it. You need not be able to explain it in order to find your place in the passage. Its last verse begins with “All” and ends with “all.” Whatever you have done and whatever has been done to you, he has had his shoulder under it.
  actionStep: >-
    Read the passage aloud, saying “my” wherever it says “our.” Keep a minute of silence afterward, and end with “Thank you.”
  promptId: scripture-16

- date: 03-27
  title: Remember Me
  passageRef: Luke 23:39-43
  passageText: "One of the criminals who was hanged insulted him, saying, “If you are the Christ, save yourself and us!” But the other answered, and rebuking him said, “Don’t you even fear God, seeing you are under the same condemnation? And we indeed justly, for we receive the due reward for our deeds, but this man has done nothing wrong.” He said to Jesus, “Lord, remember me when you come into your Kingdom.” Jesus said to him, “Assuredly I tell you, today you will be with me in Paradise.”"
  reflection: |
    Three men are dying side by side, and one of them starts talking about the future. He is a criminal who admits that he has earned his sentence. He has heard the rulers, the soldiers and the man on the far cross all jeering that a real king would save himself. Looking at the same battered figure they see, he somehow concludes that Jesus has a kingdom and is on his way to it.

    He asks for very little: “remember me.” He has no time left to make restitution or begin a better life. His hands are fixed where they are. Jesus, for whom every breath is now an effort, spends some of it on a reply that outdoes the request at every point. The man had said when, thinking of some distant day, and is told “today.” He had hoped to be thought of, and hears “you will be with me.”

    Keep this scene close when you fear that it is too late, for yourself or for someone you love. We seldom know what passes between a soul and Christ in its last hours. We do know how he answered a man who had nothing to offer and one sentence to say.
  actionStep: >-
    Pray, “Jesus, remember me.” Then pray it again for three other people, putting in each name.
  promptId: scripture-11

- date: 03-28
  title: A Family Formed at the Cross
  passageRef: John 19:25-27
  passageText: "But standing by Jesus’ cross were his mother, his mother’s sister, Mary the wife of Clopas, and Mary Magdalene. Therefore when Jesus saw his mother, and the disciple whom he loved standing there, he said to his mother, “Woman, behold, your son!” Then he said to the disciple, “Behold, your mother!” From that hour, the disciple took her to his own home."
  reflection: |
    Most of the disciples had scattered, but a few women and one friend were “standing by Jesus’ cross.” There was nothing they could do. They could not wipe his face or shorten his pain by a minute. One of them was his mother, who had been told when he was a baby that a sword would pierce her soul. They stayed where he could see them.

    And he does see. While bearing the sin of the world, Jesus attends to the question of where Mary is going to live. He gives her to the disciple he loves, and the disciple to her, in a few short words: “Behold, your mother!” Two people about to be bereaved are turned toward each other. John reports the result in practical terms: “From that hour, the disciple took her to his own home.” It meant another place at meals and someone to look after for years.

    Those who come close to Jesus still find that he hands them relatives. The widower in the next row, the student far from home and the person who always leaves alone are in some real way yours. You are theirs as well, for the day when you need taking in.
  actionStep: >-
    Think of someone in your church or neighborhood who has no family nearby. Get in touch and suggest a time to visit or talk.
  promptId: journey-17

# Through death to life
- date: 03-29
  title: Between the Army and the Sea
  passageRef: Exodus 14:13-16
  passageText: "Moses said to the people, “Don’t be afraid. Stand still, and see the salvation of Yahweh, which he will work for you today; for you will never again see the Egyptians whom you have seen today. Yahweh will fight for you, and you shall be still.” Yahweh said to Moses, “Why do you cry to me? Speak to the children of Israel, that they go forward. Lift up your rod, and stretch out your hand over the sea and divide it. Then the children of Israel shall go into the middle of the sea on dry ground.”"
  reflection: |
    The Israelites had been free for only a few days when they looked up and saw Pharaoh’s chariots. The sea was in front of them, and there was no third direction. In their terror they turned on Moses, asking whether Egypt had run out of graves.

    They receive two instructions that seem to disagree. Moses says, “Stand still,” for “Yahweh will fight for you.” God says to tell them to “go forward.” Both turn out to be needed. The rescue is entirely God’s doing; no one in that crowd could have moved a bucketful of the sea. Yet they will have to pick up their bundles and their children and walk down into the place that looked like certain death. It becomes the road to life, and the power that owned them is unable to follow. The church has long retold this story at Easter, when God opened a way through the grave itself.

    When you feel trapped, it helps to sort out which part is whose. Some of what you are frantic about is sea, and only God can part it. Some of it is just the next few yards of ground, which he is asking you to walk.
  actionStep: >-
    Stand still for one minute and hand God the part you cannot change. Then take one step forward and name the part you will do today.
  promptId: journey-20

- date: 03-30
  title: Seaweed and Prayer
  passageRef: Jonah 2:5-7
  passageText: "The waters surrounded me, even to the soul. The deep was around me. The weeds were wrapped around my head. I went down to the bottoms of the mountains. The earth barred me in forever: yet have you brought up my life from the pit, Yahweh my God. When my soul fainted within me, I remembered Yahweh. My prayer came in to you, into your holy temple."
  reflection: |
    Jonah has been going down ever since he ran from God: down to the port, down into the ship, and now down through the water with weeds wrapped around his head. He sinks to the roots of the mountains and feels the earth bar him in. It is entirely his own fault. He was told to go to Nineveh and bought a ticket for the opposite direction.

    At the very bottom, with his life fading, he says, “I remembered Yahweh.” It is hardly an impressive conversion. But that last flicker of a prayer travels from the floor of the sea “into your holy temple,” and God sends a fish. Jonah sings this thanksgiving from inside it, still in the dark, with no idea how he will reach land. He is far from a reformed character, as the rest of the book shows. Yet Jesus chose this man’s three days in the deep as a sign of his own burial and rising.

    We can feel that we have no right to ask for help with trouble we brought on ourselves. Jonah asked anyway. The rescue was cramped and undignified, and at first it must have felt like more disaster, but it was heading for shore.
  actionStep: >-
    Name one mess of your own making and ask God for help with it, without arguing your case. Thank him for any sign that help has begun.
  promptId: journey-03

- date: 03-31
  title: A Single Grain of Wheat
  passageRef: John 12:24-26
  passageText: "Most certainly I tell you, unless a grain of wheat falls into the earth and dies, it remains by itself alone. But if it dies, it bears much fruit. He who loves his life will lose it. He who hates his life in this world will keep it to eternal life. If anyone serves me, let him follow me. Where I am, there my servant will also be. If anyone serves me, the Father will honor him."
  reflection: |
    Some Greek visitors had asked to see Jesus, and he responded by talking about seeds. It was the last week of his life. The wider world was starting to come looking for him, and he knew how he would reach it. A grain of wheat can be kept safe and dry for years, he says, and all that time “it remains by itself alone.” Put it in the ground, where it seems to be lost, and there will be a harvest.

    He is speaking first of his own death, and every believer since has been part of the crop. Then he extends the pattern to his followers. Hating one’s life is a stark way of saying that we love something else more; he is never asking us to think ourselves worthless. A farmer buries seed because he values it and knows what it can become. Nor does anyone go into that ground unaccompanied: “Where I am, there my servant will also be.”

    Love may be asking you to let go of something, a plan or a comfort or a stretch of years, and from above it looks just like loss. You can grieve it and still entrust it to the God who raised Jesus.
  actionStep: >-
    Hold a seed, a bean or a grain of rice, and name what you are being asked to release. Press it into some soil as your prayer.
  promptId: journey-05

# Dated feasts
# Palm Sunday
- date: 2027-03-21
  title: A King on a Borrowed Donkey
  passageRef: Matthew 21:6-11
  passageText: "The disciples went, and did just as Jesus commanded them, and brought the donkey and the colt, and laid their clothes on them; and he sat on them. A very great multitude spread their clothes on the road. Others cut branches from the trees, and spread them on the road. The multitudes who went in front of him, and those who followed, kept shouting, “Hosanna to the son of David! Blessed is he who comes in the name of the Lord! Hosanna in the highest!” When he had come into Jerusalem, all the city was stirred up, saying, “Who is this?” The multitudes said, “This is the prophet, Jesus, from Nazareth of Galilee.”"
  reflection: |
    Jesus enters the capital on an animal he has had to borrow, with his friends’ coats for a saddle. He has arranged it this way on purpose. The prophet Zechariah had promised Jerusalem a king who would come humbly, riding a donkey, and who would do away with the war horse. The Passover pilgrims catch the meaning and carpet the road with whatever they have, clothes from their backs and branches from the trees.

    “Hosanna to the son of David!” they shout, in words drawn from a psalm that pleads with God to save. He has come to do just that, though by a route none of them would choose. Within days he will be wearing thorns. Still, he accepts their praise, incomplete as their understanding is, and rides on into a city that is asking, “Who is this?”

    Holy Week gives us time to stay with that question. We all have ideas about how Jesus ought to rescue us, and they usually involve a bigger horse. Welcome him today as gladly as the crowd did. Then keep walking behind him, through the supper and the garden and up the hill, and let him show you what kind of king he is.
  actionStep: >-
    Lay a coat or a green branch near your door for this week. Each time you pass it, pray, “Hosanna. Come and save in your own way.”
  promptId: scripture-28

# Good Friday
- date: 2027-03-26
  title: It Is Finished
  passageRef: John 19:28-30
  passageText: "After this, Jesus, seeing that all things were now finished, that the Scripture might be fulfilled, said, “I am thirsty.” Now a vessel full of vinegar was set there; so they put a sponge full of the vinegar on hyssop, and held it at his mouth. When Jesus therefore had received the vinegar, he said, “It is finished.” He bowed his head, and gave up his spirit."
  reflection: |
    The man who once offered living water to a woman at a well says, “I am thirsty.” His suffering is as physical as anyone’s. Someone soaks a sponge in the soldiers’ sour wine and lifts it to him on hyssop, the plant Israel used to mark its doorways with the blood of the Passover lamb. John wants us to remember what feast it is.

    With his lips moistened, Jesus is able to say one thing more: “It is finished.” A bystander might have taken it for defeat. But John has told us that Jesus saw “that all things were now finished,” the way a worker looks over a completed task. He had come to make the Father known and to love his own to the end, and he has left none of it undone. Even his dying is described as something he does. He bows his head and gives up his spirit.

    Most of our days end with things incomplete, and we can bring that same uneasy feeling to God, as though something more were needed before he could love us. Good Friday asks you to stand still and look at what has been done for you. Stay a while. Grief and thanks are both in place here.
  actionStep: >-
    Dim the lights and silence your phone. Say, “It is finished,” and keep three minutes of silence as you picture the cross.
  promptId: scripture-16

# Easter
- date: 2027-03-28
  title: Met on the Way from the Tomb
  passageRef: Matthew 28:5-9
  passageText: "The angel answered the women, “Don’t be afraid, for I know that you seek Jesus, who has been crucified. He is not here, for he has risen, just like he said. Come, see the place where the Lord was lying. Go quickly and tell his disciples, ‘He has risen from the dead, and behold, he goes before you into Galilee; there you will see him.’ Behold, I have told you.” They departed quickly from the tomb with fear and great joy, and ran to bring his disciples word. As they went to tell his disciples, behold, Jesus met them, saying, “Rejoice!” They came and took hold of his feet, and worshiped him."
  reflection: |
    The women came at dawn to look at a grave, and found an angel sitting on the stone. They had watched Jesus die and had seen where he was laid. Their love had outlasted their hope. Now they hear the sentence on which the whole Christian faith rests: “He is not here, for he has risen, just like he said.”

    They are invited to see the empty place for themselves, and then given a message for the men who ran away. Off they go “with fear and great joy,” not waiting for the one to subside before acting on the other. The angel had said that they would see Jesus in Galilee. But it is as though he cannot wait that long, for there he is on the path, saying, “Rejoice!” They take hold of his feet, real feet, standing on the ground of an actual morning. Death has done everything it can to him, and he is alive.

    You may come to this Easter lighthearted, or with a grave of your own on your mind. The news is true in either case, and it was first entrusted to mourners. Take it with you, trembling if need be. Christ is risen, and he meets people on the road.
  actionStep: >-
    Call or message someone with the words “Christ is risen!” If you can, open a window and say it to the world outside as well.
  promptId: scripture-17
