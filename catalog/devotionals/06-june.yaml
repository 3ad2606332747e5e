# The maker of all things
- date: 06-01
  title: In God’s Image
  passageRef: Genesis 1:26-28
  passageText: "God said, “Let’s make man in our image, after our likeness. Let them have dominion over the fish of the sea, and over the birds of the sky, and over the livestock, and over all the earth, and over every creeping thing that creeps on the earth.” God created man in his own image. In God’s image he created him; male and female he created them. God blessed them. God said to them, “Be fruitful, multiply, fill the earth, and subdue it. Have dominion over the fish of the sea, over the birds of the sky, and over every living thing that moves on the earth.”"
  reflection: |
    The first thing the Bible says about human beings is that they resemble God. In the ancient world, that sort of language was used of kings, who also set up images of themselves to show whose land it was. Genesis hands the title to everybody. “In God’s image he created him; male and female he created them.” The woman grinding grain has it as fully as the man on the throne.

    With the likeness comes a job, to “have dominion” over the other creatures. People have sometimes read that as permission to do as they please with the earth. But an image is supposed to represent its original, and the God of this chapter uses his power to make room for life, provide it with food, and call it good. We are meant to rule like that.

    Before the first humans have done any of this work, “God blessed them.” Their worth comes ahead of their usefulness, and so does yours. It is equally true of everyone you will deal with today, including the person who is slow in front of you and the one whose opinions you cannot stand. You will be seeing God’s likeness all day long.
  actionStep: >-
    Look at the next three faces you see, in person or on a screen, and say silently of each, “Made in God’s image.” Count the mirror as one.
  promptId: growth-13

- date: 06-02
  title: The Work of Your Fingers
  passageRef: Psalm 8:3-5
  passageText: "When I consider your heavens, the work of your fingers, the moon and the stars, which you have ordained; what is man, that you think of him? What is the son of man, that you care for him? For you have made him a little lower than the angels, and crowned him with glory and honor."
  reflection: |
    With no city lights to dim it, the night sky David knew was crowded with stars from one horizon to the other. He looks up and calls it all “the work of your fingers,” as though God had done it like embroidery, without needing his whole arm. Then he looks down at himself, and the obvious question comes: “what is man, that you think of him?”

    We know far more than he did about the distances involved, and the question has only grown. It would be reasonable to conclude that we do not matter. But listen to how David puts it. He takes for granted that God does think of us and does care. What he cannot get over is why. These small, short-lived creatures have been “crowned” with “glory and honor” by the one who placed the moon.

    Feeling small comes in two kinds. One is the misery of being overlooked. The other is closer to relief, when you find that the world is vast, that it is in good hands, and that you are remembered in it. A few minutes under the sky with this psalm can turn the first kind into the second.
  actionStep: >-
    After dark, go outside or to a window and look up for two minutes, clouds or no clouds. Say, “You made all this, and you think of me.”
  promptId: gratitude-03

- date: 06-03
  title: When the Morning Stars Sang
  passageRef: Job 38:4-7
  passageText: "Where were you when I laid the foundations of the earth? Declare, if you have understanding. Who determined its measures, if you know? Or who stretched the line on it? What were its foundations fastened on? Or who laid its cornerstone, when the morning stars sang together, and all the sons of God shouted for joy?"
  reflection: |
    Job has been asking for a hearing with God for some thirty-five chapters, and when it finally comes, God asks the questions. “Where were you when I laid the foundations of the earth?” To a man who has lost his children and his health, this can sound harsh. He wanted to know why, and he is never told.

    Yet consider what he is given. His friends had offered a small, tidy world in which sufferers must have done something wrong. God does not accuse him of any such thing, and will later say that Job spoke rightly and they did not. He takes Job out to the building site of creation and shows him the measuring line and the cornerstone. It was all laid with care, by someone who understands it. And there was music: “the morning stars sang together.” Job, who once wished that the stars of his birth night would go dark, hears that joy is older than his pain.

    Some of your questions may stay open for the rest of your life. You are allowed to go on asking them. Job found, to his surprise, that he could live without the explanation once he had met the one who knew it.
  actionStep: >-
    Ask God your hardest question in one sentence. Then spend two minutes looking closely at something he made, without trying to answer it.
  promptId: scripture-07

- date: 06-04
  title: Leviathan at Play
  passageRef: Psalm 104:24-28
  passageText: "Yahweh, how many are your works! In wisdom, you have made them all. The earth is full of your riches. There is the sea, great and wide, in which are innumerable living things, both small and large animals. There the ships go, and leviathan, whom you formed to play there. These all wait for you, that you may give them their food in due season. You give to them; they gather. You open your hand; they are satisfied with good."
  reflection: |
    According to this psalm, God made the sea monster so that it could play. Israelites were mostly land people, wary of deep water, and elsewhere in the Bible leviathan is a name for all that is terrifying in it. Here the great creature is rolling about among the ships like a puppy, “whom you formed to play there.” It pulls no plow and feeds no village. God apparently just likes it.

    The poet has been touring creation, past wild donkeys, storks, and lions, and has had to stop and exclaim, “Yahweh, how many are your works!” Most of those “innumerable living things” will never be seen by a human eye. Every one of them is on God’s list at feeding time. “You open your hand; they are satisfied with good.” They do their gathering, and he does the giving.

    A person can slip into believing that every hour must be justified by what it produces. The world God made is much less efficient than that, and he calls it wisdom. You are one of his creatures too, fed from the same hand, and it may please him to see you enjoy something for no reason at all.
  actionStep: >-
    Spend four minutes on something useless and delightful: doodle, dance, toss a ball, or watch an animal. Let it be your thanks.
  promptId: gratitude-11

- date: 06-05
  title: All Things Held Together
  passageRef: Colossians 1:15-17
  passageText: "He is the image of the invisible God, the firstborn of all creation. For by him all things were created in the heavens and on the earth, visible things and invisible things, whether thrones or dominions or principalities or powers. All things have been created through him and for him. He is before all things, and in him all things are held together."
  reflection: |
    About thirty years after Jesus was executed outside Jerusalem, Paul wrote that the universe had been made through him. People who had eaten with him were still alive. “He is the image of the invisible God,” Paul says, so that anyone who wonders what God is like can look at Jesus. Calling him “firstborn” gives him the rank of heir over creation, for everything in it was made “through him and for him.”

    The Colossians lived in a world that felt full of unseen forces, and they were tempted to think that each one needed separate handling. Paul runs through the list, “thrones or dominions or principalities or powers,” and puts them all under one heading. They are creatures. None of them is a rival to Christ. Then he moves from the past to the present: “in him all things are held together.”

    You may have used very similar words about yourself, as the one who holds everything together at home or at work. Your part is real, and it may be heavy. But the position at the center is already filled, by someone who kept the world in being all last night while you were not attending to it.
  actionStep: >-
    Lace your fingers tightly and name the things you are trying to hold together. Then loosen them and say, “In you, Jesus, all things hold.”
  promptId: growth-06

- date: 06-06
  title: The Bow in the Cloud
  passageRef: Genesis 9:13-16
  passageText: "I set my rainbow in the cloud, and it will be a sign of a covenant between me and the earth. When I bring a cloud over the earth, that the rainbow will be seen in the cloud, I will remember my covenant, which is between me and you and every living creature of all flesh, and the waters will no more become a flood to destroy all flesh. The rainbow will be in the cloud. I will look at it, that I may remember the everlasting covenant between God and every living creature of all flesh that is on the earth."
  reflection: |
    Imagine how Noah’s family felt the next time it clouded over. They had come through the flood alive, but the sound of rain on a roof could never again be just weather. God seems to understand this, for he puts the sign of his promise in the very place they would be looking with dread. “I set my rainbow in the cloud.”

    The covenant is remarkably one-sided. It is made with “every living creature,” most of whom could not agree to terms, and no conditions are attached. God has already observed that the human heart is no better than it was before. He binds himself to the earth anyway. And although we think of the rainbow as a reminder for us, he says that it is for him: “I will look at it, that I may remember.” The promise depends on his memory, which is a good deal safer than depending on ours.

    After a bad time, small things can bring the fear back, such as a ringing phone or a date on the calendar. God did not tell Noah that there would be no more clouds. He told him that whenever they gathered, he would be looking too, and remembering his mercy.
  actionStep: >-
    Find as many colors of the rainbow as you can from where you are. With each one, say, “You remember your promise.”
  promptId: scripture-04

- date: 06-07
  title: Not Far from Each One
  passageRef: Acts 17:24-28
  passageText: "The God who made the world and all things in it, he, being Lord of heaven and earth, doesn’t dwell in temples made with hands. He isn’t served by men’s hands, as though he needed anything, seeing he himself gives to all life and breath, and all things. He made from one blood every nation of men to dwell on all the surface of the earth, having determined appointed seasons, and the boundaries of their dwellings, that they should seek the Lord, if perhaps they might reach out for him and find him, though he is not far from each one of us. ‘For in him we live, move, and have our being.’ As some of your own poets have said, ‘For we are also his offspring.’"
  reflection: |
    Walking around Athens, Paul came upon an altar dedicated to an unknown god. The city had shrines for every deity it could name, and this one seems to have been there in case any had been missed. Invited to address the philosophers, he starts from that admission, and even quotes their own poets with approval.

    The God they do not know, he says, is unlike the ones they have been maintaining. He needs no housing and no meals, since “he himself gives to all life and breath, and all things.” He made every nation “from one blood,” so Athenians and foreigners are kin. And he has arranged their times and places in the hope that they “might reach out for him and find him.” Paul pictures people feeling their way in a dark room, toward someone who is standing right beside them. He will go on to tell them about the risen Jesus.

    “He is not far from each one of us.” Paul said that to a crowd of idol worshipers and skeptics. It must then be true of the friend you worry about, who shows no interest in faith. God has been giving that person every breath, and he is nearer to them than you are.
  actionStep: >-
    Take five slow breaths, receiving each as a gift. On the last, pray for someone who does not yet know how near God is.
  promptId: scripture-14

# Wisdom for the way
- date: 06-08
  title: Where You Put Your Weight
  passageRef: Proverbs 3:5-6
  passageText: "Trust in Yahweh with all your heart, and don’t lean on your own understanding. In all your ways acknowledge him, and he will make your paths straight."
  reflection: |
    To lean on something is to give it enough of your weight that you would fall if it moved. That is the picture behind these well-loved lines, spoken by a parent to a son about to make his own way. The book of Proverbs is all in favor of understanding, and tells us to hunt for it like silver. So think hard, get advice, and do the arithmetic. Only “don’t lean” on the result as though you had seen everything, because you have not.

    The alternative is to acknowledge God “in all your ways.” We are fairly good at consulting him about the large crossroads. But “all” takes in the purchase, the reply, and the plan for the afternoon. Bring him into those, and “he will make your paths straight.” A straight path can still be steep, and the same chapter speaks of hard lessons. The promise is that it will get you where he means you to go. For anyone who lies awake trying to foresee every outcome, this comes as a kindness. You can make the best decision you know how to make, and trust him with what you could not have known.
  actionStep: >-
    Lean against a wall and feel it take your weight. While you stand there, tell God about one decision, including the parts you cannot figure out.
  promptId: journey-06

- date: 06-09
  title: Solomon’s Request
  passageRef: 1 Kings 3:7-10
  passageText: "“Now, Yahweh my God, you have made your servant king instead of David my father. I am just a little child. I don’t know how to go out or come in. Your servant is among your people which you have chosen, a great people, that can’t be numbered or counted for multitude. Give your servant therefore an understanding heart to judge your people, that I may discern between good and evil; for who is able to judge this great people of yours?” This request pleased the Lord, that Solomon had asked this thing."
  reflection: |
    God appears to the new king in a dream and tells him to ask for whatever he wants. Solomon is a grown man with a throne and an army, and he has been acting decisively enough in public. Alone with God at night, he says how it really feels. “I am just a little child. I don’t know how to go out or come in.” He has his famous father to follow and more people depending on him than he can count.

    That admission shapes his request. He might have asked to be made safe, with long life and the defeat of his enemies. He asks for “an understanding heart,” so that he can tell good from evil and do right by those in his care. He calls them “your people,” remembering whose they are. And we are told, “This request pleased the Lord.”

    Many capable-looking adults privately feel like children who have been left in charge. A new job can do it, or a sick relative, or a friend asking what to do. You could spend your energy hiding the feeling. Solomon made it the first half of a prayer, and you can do the same.
  actionStep: >-
    Name one responsibility that feels too big for you and the people it affects. Ask God for an understanding heart toward each of them.
  promptId: growth-14

- date: 06-10
  title: How to Recognize Wisdom
  passageRef: James 3:16-18
  passageText: "For where jealousy and selfish ambition are, there is confusion and every evil deed. But the wisdom that is from above is first pure, then peaceful, gentle, reasonable, full of mercy and good fruits, without partiality, and without hypocrisy. Now the fruit of righteousness is sown in peace by those who make peace."
  reflection: |
    James has a test for wisdom, and cleverness does not come into it. He has just asked his readers who among them is wise, knowing that several would like to raise a hand. These churches had plenty of would-be teachers and plenty of fights. So he tells them to look at what a person leaves behind in a room. Where there is “jealousy and selfish ambition,” you will find “confusion,” however correct the arguments were.

    The wisdom from above is “first pure, then peaceful, gentle, reasonable, full of mercy.” It cares about what is true, and it can also be talked to. It treats people alike and is the same in private as in public. You probably know someone like that, and how much easier it is to think clearly when they are present.

    James ends on a farm. Righteousness is a crop, and it is “sown in peace.” We are often tempted to plant it by force, thinking that if we can just win this dispute, things will be put right. But seed that is hurled at people seldom takes root. In your next disagreement, the way you hold your view may do more good than the view itself.
  actionStep: >-
    Recall a current disagreement. State the other person’s position aloud, fairly enough that they would say you had understood it.
  promptId: growth-15

- date: 06-11
  title: Guarding the Spring
  passageRef: Proverbs 4:23-26
  passageText: "Keep your heart with all diligence, for out of it is the wellspring of life. Put away from yourself a perverse mouth. Put corrupt lips far from you. Let your eyes look straight ahead. Fix your gaze directly before you. Make the path of your feet level. Let all of your ways be established."
  reflection: |
    A town in ancient Israel could survive almost anything as long as its spring was safe. People walled it in, kept animals away from it, and cleared out whatever fell in, because all of them would be drinking that water tomorrow. The father who speaks in Proverbs 4 wants his son to take the same care of his heart, “for out of it is the wellspring of life.” By the heart he means the inner place where we think, want, and decide.

    How do you guard something you cannot see? His advice is surprisingly physical. He mentions the mouth, then the eyes, then the feet. What you keep saying, what you keep looking at, and where you keep going all flow from the heart, and they also seep back into it.

    None of this means sealing yourself off from people, since a spring is protected so that it can be drunk from. It does mean that you may be choosy about what gets poured in. A great many voices compete for your gaze each day, and some leave you bitter or afraid every time. You are allowed to stop giving them access to the water.
  actionStep: >-
    Mute, unfollow, or put out of reach one thing that regularly leaves your heart worse than it found it. Ask God what should have its place.
  promptId: growth-17

- date: 06-12
  title: Light Enough for a Step
  passageRef: Psalm 119:103-105
  passageText: "How sweet are your promises to my taste, more than honey to my mouth! Through your precepts, I get understanding; therefore I hate every false way. Your word is a lamp to my feet, and a light for my path."
  reflection: |
    The lamp in this psalm was a little clay dish of oil with a wick, small enough to sit in the palm. Carried outdoors at night, it lit a patch of ground about the size of your next step or two. The hills stayed black and the destination stayed out of sight. Yet a person could walk all the way home by it, because the patch moved when they did.

    That is what the poet has found God’s word to be: “a lamp to my feet.” He has real darkness to get through, and a few lines later he says that he is badly afflicted and that traps have been set for him. Even so, he does not talk about Scripture as grim equipment. It is “sweet,” he says, “more than honey to my mouth!” He has kept these words on his tongue long enough to taste them.

    We often open the Bible hoping to have the next five years lit up, and come away with something nearer to hand. Tell the truth in this conversation. Be kind to that person. Do not be afraid today. Take the step you can see, and the light will reach the one after it.
  actionStep: >-
    Taste something sweet, slowly, while you repeat the last verse of the passage. Keep going until you can say it without looking.
  promptId: scripture-12

- date: 06-13
  title: A Living Sacrifice
  passageRef: Romans 12:1-2
  passageText: "Therefore I urge you, brothers, by the mercies of God, to present your bodies a living sacrifice, holy, acceptable to God, which is your spiritual service. Don’t be conformed to this world, but be transformed by the renewing of your mind, so that you may prove what is the good, well-pleasing, and perfect will of God."
  reflection: |
    For eleven chapters Paul has been laying out what God has done, and only now does he come to his great appeal. It hangs on the words “by the mercies of God.” Whatever we offer is a reply to kindness already shown.

    Everyone in Rome knew what a sacrifice was. You brought an animal to an altar, and it was over in a morning. Paul asks for “a living sacrifice,” one that gets up afterward and goes to work. And he asks specifically for “your bodies.” God wants the feet that run errands and the voice that answers the phone. You may have a long list of complaints about your body, but offered to him it is called “holy, acceptable to God.”

    The mind is included as well. The world around us presses steadily, teaching us what to envy and whom to ignore, and it takes no effort to be shaped by it. Paul says, “be transformed,” which is something we allow God to do. As our thinking is renewed, we get better at recognizing his will, and discover by trying it that it is good.
  actionStep: >-
    Touch your forehead, your lips, your hands, and your knees in turn. At each, say, “This is yours today, Lord.”
  promptId: growth-26

- date: 06-14
  title: Ask for the Old Paths
  passageRef: Jeremiah 6:16
  passageText: "Yahweh says, “Stand in the ways and see, and ask for the old paths, ‘Where is the good way?’ and walk in it, and you will find rest for your souls. But they said, ‘We will not walk in it.’”"
  reflection: |
    A traveler who reaches a fork and is unsure of the way should stop walking. It sounds obvious, but Jeremiah’s Jerusalem was hurrying toward disaster, while its prophets and priests assured everyone that all was well. God’s advice to the city begins with “Stand.” After that, look around. After that, ask someone.

    They are to ask for “the old paths,” and the question to put is “Where is the good way?” Age alone does not make a road right, and Israel had some very old bad habits. The path God means is the one he showed them at the beginning, of loving him and dealing justly with their neighbors. It had been walked before and was known to lead somewhere. On it, he says, “you will find rest for your souls.” Jesus would one day use those same words in inviting the weary to come to him.

    The verse ends sadly: “We will not walk in it.” They did not lack directions. When we are restless we tend to go looking for something new, though often we already know of a plain, well-worn practice that does us good, and have just stopped doing it. The turning is still there.
  actionStep: >-
    Stand still for one full minute. Ask God which good habit you have let lapse, and choose a time today to take it up again.
  promptId: scripture-23

# Words that heal
- date: 06-15
  title: The Gentle Answer
  passageRef: Proverbs 15:1-4
  passageText: "A gentle answer turns away wrath, but a harsh word stirs up anger. The tongue of the wise commends knowledge, but the mouth of fools gush out folly. Yahweh’s eyes are everywhere, keeping watch on the evil and the good. A gentle tongue is a tree of life, but deceit in it crushes the spirit."
  reflection: |
    This proverb is about the second person to speak. Somebody has already come in angry, and that part cannot be helped. What happens next is still undecided, and it rests with whoever answers. “A gentle answer turns away wrath, but a harsh word stirs up anger.” One word is enough to do the stirring, and we usually know just which one it would be.

    Gentleness here is still an answer. It can disagree, and it can say no. The same passage warns that “deceit” in the tongue “crushes the spirit,” so soothing lies are ruled out. And a proverb tells how things generally go, without guaranteeing it. Some people stay furious however softly they are addressed. Their anger is not your fault, and if it puts you in danger, wisdom means getting away and getting help.

    In the ordinary friction of a day, though, it is remarkable how often this works. A voice is lowered, and the other person no longer has anything to push against. The sages call such a tongue “a tree of life,” borrowing a picture from Eden. A little of that garden can grow in a kitchen or at a service counter.
  actionStep: >-
    Think of a remark that reliably irritates you. Prepare a truthful, gentle reply, and practice it aloud once in the tone you would want to use.
  promptId: growth-08

- date: 06-16
  title: Swift to Hear
  passageRef: James 1:19-21
  passageText: "So, then, my beloved brothers, let every man be swift to hear, slow to speak, and slow to anger; for the anger of man doesn’t produce the righteousness of God. Therefore, putting away all filthiness and overflowing of wickedness, receive with humility the implanted word, which is able to save your souls."
  reflection: |
    Most of us have the speeds set the wrong way around. We are quick to speak, quicker still to take offense, and we get to listening eventually. James, writing to scattered believers under a good deal of strain, asks them to reverse it: “swift to hear, slow to speak, and slow to anger.” He calls them “beloved” first, so he is practicing what he recommends.

    He does not say that anger is never warranted. Slow to anger is how the Old Testament describes God himself. The trouble with our kind is that it feels so productive. In the heat of it we are sure that we are setting things right, and James observes flatly that it “doesn’t produce the righteousness of God.” Think back over your own outbursts and count how many made anyone better.

    Then he turns to another sort of hearing: “receive with humility the implanted word.” The two belong together. A person who is always composing a reply will do it to God as well as to everyone else. Each time you let someone finish, and find out that they meant something other than you had assumed, you are also learning how to pray.
  actionStep: >-
    In your next conversation, ask one follow-up question before you offer any opinion or story of your own.
  promptId: growth-09

- date: 06-17
  title: The Faults I Cannot See
  passageRef: Psalm 19:12-14
  passageText: "Who can discern his errors? Forgive me from hidden errors. Keep back your servant also from presumptuous sins. Let them not have dominion over me. Then I will be upright. I will be blameless and innocent of great transgression. Let the words of my mouth and the meditation of my heart be acceptable in your sight, Yahweh, my rock, and my redeemer."
  reflection: |
    A psalm that opens with the whole sky declaring God’s glory closes with one man worrying about his own mouth. David has watched the sun cross the heavens, with nothing hidden from its heat. He has praised God’s law, which gives light in the same way. Now the light has reached him, and he asks, “Who can discern his errors?”

    It is a humbling thought that we all have faults as invisible to us as the backs of our heads. Other people could probably name them. David does not respond by ransacking himself for every last one. He simply asks to be forgiven for what he cannot see, and to be held back from the “presumptuous sins” that he can see perfectly well. Both kinds are handed over in a few lines. Anyone with an overactive conscience might learn from how brief he is.

    Then he offers God his words, along with “the meditation of my heart,” the running commentary where words begin. He can bear to have all that overheard because of who is listening. The last thing he calls God in this searching prayer is “my rock, and my redeemer.”
  actionStep: >-
    Before your next call, meeting, or message, pray the final sentence of the passage as your own.
  promptId: growth-04

- date: 06-18
  title: Abigail in the Road
  passageRef: 1 Samuel 25:32-33
  passageText: "David said to Abigail, “Blessed is Yahweh, the God of Israel, who sent you today to meet me! Blessed is your discretion, and blessed are you, who have kept me today from blood guiltiness, and from avenging myself with my own hand.”"
  reflection: |
    David is coming down the ravine with four hundred armed men, and he has sworn to kill every male in Nabal’s household by morning. Nabal, a rich and boorish man, has answered a request for food with an insult. His wife Abigail hears of it, loads donkeys with provisions, and rides out to meet the swords. She tells David who he really is, a man God means to make king, and says that he will not want this bloodshed on his conscience when that day comes.

    Our passage is his reply. It takes some grace to back down with four hundred men watching. David goes further and thanks her. “Blessed is your discretion, and blessed are you, who have kept me today from blood guiltiness.” He recognizes that God “sent you today to meet me.”

    The story lays no duty on anyone to stand in the way of a violent person. Most of us are more often in David’s place, offended and well on the way to doing something about it. Whoever slows us down at that moment will seem like a nuisance, and may be an answer to prayer.
  actionStep: >-
    Remember someone who once talked you out of a mistake, and thank God for them. If you have an angry message waiting to be sent, let a wise friend read it first.
  promptId: gratitude-26

- date: 06-19
  title: Words That Give Grace
  passageRef: Ephesians 4:29-32
  passageText: "Let no corrupt speech proceed out of your mouth, but only what is good for building others up as the need may be, that it may give grace to those who hear. Don’t grieve the Holy Spirit of God, in whom you were sealed for the day of redemption. Let all bitterness, wrath, anger, outcry, and slander be put away from you, with all malice. And be kind to one another, tender hearted, forgiving each other, just as God also in Christ forgave you."
  reflection: |
    Paul thinks that grace can be delivered by an ordinary remark. We expect it from God, and perhaps from a sermon, but he tells the Ephesians that their everyday talk can “give grace to those who hear.” He has been describing the new life as a change of clothes, with each old habit exchanged for a better one. The thief is to stop stealing and earn something to share. In the same way, a mouth that used to tear down is given building work.

    A good builder looks at the site first, and Paul says to speak “as the need may be.” One person needs to be told that they did well, and another needs a frank warning. In the middle of this advice comes a startling line: “Don’t grieve the Holy Spirit of God.” The way we talk about each other can make God sad. He loves the person under discussion.

    Bitterness is hard to put away by just clamping your lips, so Paul goes to the source. Be kind and forgiving, “just as God also in Christ forgave you.” People who keep hearing that word spoken over themselves gradually pick up the accent.
  actionStep: >-
    Consider what one person near you most needs to hear today. Make sure it is true, make it specific, and say it to them.
  promptId: growth-29

- date: 06-20
  title: Apples of Gold
  passageRef: Proverbs 25:11-13
  passageText: "A word fitly spoken is like apples of gold in settings of silver. As an earring of gold, and an ornament of fine gold, so is a wise reprover to an obedient ear. As the cold of snow in the time of harvest, so is a faithful messenger to those who send him; for he refreshes the soul of his masters."
  reflection: |
    The collectors of these proverbs thought of a good sentence as a piece of jewelry. “A word fitly spoken is like apples of gold in settings of silver.” The gold is the thing said, and it needs its setting: the right moment, the right tone, the right listener. A perfectly true remark can be useless at midnight or in front of others, and precious the next morning in private.

    The second picture is more surprising. A wise correction is “an earring of gold.” We tend to take criticism as a wound, and the proverb suggests wearing it, as something that leaves you better looking than before. It takes two to make this ornament, one who is wise in giving it and one who is willing to hear. The third picture is of harvesters in the blazing heat being handed something as cold as snow. That is how it feels to deal with a messenger who says just what he was sent to say.

    Goldsmiths work slowly. If there is something important that you need to tell someone, it deserves more care than the first wording that occurs to you, and it may be worth waiting a day for the silver.
  actionStep: >-
    Draft, in two sentences, something you have been needing to say. Take out any word that is there to sting, and decide when it would best be heard.
  promptId: growth-19

- date: 06-21
  title: Figs and Brambles
  passageRef: Luke 6:43-45
  passageText: "For there is no good tree that produces rotten fruit; nor again a rotten tree that produces good fruit. For each tree is known by its own fruit. For people don’t gather figs from thorns, nor do they gather grapes from a bramble bush. The good man out of the good treasure of his heart brings out that which is good, and the evil man out of the evil treasure of his heart brings out that which is evil, for out of the abundance of the heart, his mouth speaks."
  reflection: |
    When something ugly slips out, we like to say that we do not know where it came from. Jesus thinks we could make a good guess. Nobody in his audience had ever picked a fig off a thornbush or found grapes on a bramble. Plants produce what they are, and “out of the abundance of the heart, his mouth speaks.”

    He has just told the joke about the man with a beam in his eye, so this is meant for use on ourselves before anyone else. Listen to your own talk for a day, especially when you are tired or interrupted, and you will get a fair idea of what you have been storing. That may be uncomfortable. It is also useful, in the way that a symptom is useful, because it shows you what to bring to God.

    Tying figs onto a thornbush will not help for long. But Jesus also calls the heart a “treasure,” and a treasure is built up by deposits. He goes straight on to speak of the person who comes to him, hears his words, and does them. Keep putting those words in, and one day, when you are jostled, they will be what spills.
  actionStep: >-
    Recall one sharp thing you said recently. Ask God what was underneath it, whether fear, tiredness, or envy, and talk to him about that.
  promptId: growth-30

# Everyday work
- date: 06-22
  title: Let’s Rise Up and Build
  passageRef: Nehemiah 2:17-18
  passageText: "Then I said to them, “You see the bad situation that we are in, how Jerusalem lies waste, and its gates are burned with fire. Come, let’s build up the wall of Jerusalem, that we won’t be disgraced.” I told them of the hand of my God which was good on me, as also of the king’s words that he had spoken to me. They said, “Let’s rise up and build.” So they strengthened their hands for the good work."
  reflection: |
    The people of Jerusalem had been stepping around the rubble for so long that they had probably stopped seeing it. Then Nehemiah arrived from the Persian court. He had wept and prayed over the city for months, and he spent a night riding around its broken walls before he said a word to anyone. Now he calls them together. “You see the bad situation that we are in.”

    He has been in town only a few days, and he says “we.” He does not ask whose fault it is that nothing has been done. Having named the ruin plainly, he tells them a second set of facts, about “the hand of my God which was good on me” and the king’s unlikely permission. Either half alone would have failed. With both before them, the people answer, “Let’s rise up and build.” The next chapter lists who did what, and many of them simply repaired the stretch opposite their own house.

    Is there some broken thing that you have learned to walk around? Try looking at it squarely, and then recalling just as carefully the help God has already given. After that, find someone who will say “we” with you.
  actionStep: >-
    Pick one small thing you have been stepping around, such as a pile, a loose screw, or an unanswered note. Ask God’s help and spend four minutes on it.
  promptId: growth-27

- date: 06-23
  title: Whatever You Do
  passageRef: Colossians 3:15-17
  passageText: "And let the peace of God rule in your hearts, to which also you were called in one body, and be thankful. Let the word of Christ dwell in you richly; in all wisdom teaching and admonishing one another with psalms, hymns, and spiritual songs, singing with grace in your heart to the Lord. Whatever you do, in word or in deed, do all in the name of the Lord Jesus, giving thanks to God the Father, through him."
  reflection: |
    “Whatever you do” covers a great deal of laundry. Paul has been describing the church at its best, with peace settling its disputes and its members teaching one another in “psalms, hymns, and spiritual songs.” Then, as the singing ends and everyone heads for the door, he sends the worship out with them. Every word and deed is to be done “in the name of the Lord Jesus.”

    To act in someone’s name is to represent them. It rules some things out, since you can hardly cheat a customer on behalf of Jesus. But it also lends dignity to all that remains. Among the first hearers of this letter were household slaves, whose work was neither chosen nor thanked. Paul tells them along with everyone else that what they do all day can carry the highest name there is.

    Thankfulness keeps coming up in these verses, at the beginning and again at the end. It may be the simplest way to do what he asks. You cannot think about theology while concentrating on a spreadsheet or a busy road, but you can begin with a word to Jesus and finish with a word of thanks.
  actionStep: >-
    Choose the dullest task on today’s list. Start it by saying, “In your name, Jesus,” and name one thing about it for which you can give thanks.
  promptId: gratitude-17

- date: 06-24
  title: The Bread of Toil
  passageRef: Psalm 127:1-2
  passageText: "Unless Yahweh builds the house, they who build it labor in vain. Unless Yahweh watches over the city, the watchman guards it in vain. It is vain for you to rise up early, to stay up late, eating the bread of toil, for he gives sleep to his loved ones."
  reflection: |
    The person in this psalm is up before dawn, still going late at night, and eating meals that taste of work. “The bread of toil,” the poet calls it. The song bears the name of Solomon, who knew something about large building projects, and it makes a blunt assessment of all that extra effort. Unless the Lord is in it, it is “in vain.”

    The builders are not told to put down their tools, nor the watchman to leave the wall. Houses need building and cities need guarding. What the psalm takes away is the belief that everything hangs on us, which is what keeps us at it long after we have stopped being any use. God is building and watching too, and he does not go off duty. So “he gives sleep to his loved ones.”

    Some people work long hours because they must, and some lie awake however much they trust him. A bad night is no measure of his love. Take the verse as permission: you are a creature designed to be unconscious for a good part of every day, and the one who made you that way has planned on running things without you.
  actionStep: >-
    Decide now what time you will stop working tonight, and set a reminder that says, “The Lord is keeping watch.”
  promptId: growth-07

- date: 06-25
  title: Too Heavy for You
  passageRef: Exodus 18:17-19
  passageText: "Moses’ father-in-law said to him, “The thing that you do is not good. You will surely wear away, both you, and this people that is with you; for the thing is too heavy for you. You are not able to perform it yourself alone. Listen now to my voice. I will give you counsel, and God be with you. You represent the people before God, and bring the causes to God.”"
  reflection: |
    It takes a visiting relative to say what everyone else has gotten used to. Jethro has come to see his son-in-law Moses in the wilderness, and he spends a day watching him work. From morning until evening the people stand in line with their disputes, and Moses hears every one himself. He is doing God’s work, conscientiously, and he is much in demand. Jethro’s verdict is, “The thing that you do is not good.”

    The harm will fall in two places. Moses will “wear away,” and so will “this people that is with you.” We seldom think of the second. When one person insists on carrying everything, others are left waiting in the sun, and capable people never get to use their gifts. Jethro helps him pick out the part that really is his, to “bring the causes to God” and teach the people, and tells him to share out the rest.

    Moses, who spoke with God directly, took this advice from a Midianite priest and changed his routine. “The thing is too heavy for you” was simply an accurate report of its weight. If someone who loves you has been saying something similar, God may be speaking through them.
  actionStep: >-
    List what you are responsible for this week. Circle one item that someone else could do, even imperfectly, and ask them.
  promptId: growth-14

- date: 06-26
  title: The Coats Tabitha Made
  passageRef: Acts 9:36-39
  passageText: "Now there was at Joppa a certain disciple named Tabitha, which when translated, means Dorcas. This woman was full of good works and acts of mercy which she did. In those days, she became sick, and died. When they had washed her, they laid her in an upper room. As Lydda was near Joppa, the disciples, hearing that Peter was there, sent two men to him, imploring him not to delay in coming to them. Peter got up and went with them. When he had come, they brought him into the upper room. All the widows stood by him weeping, and showing the coats and garments which Dorcas had made while she was with them."
  reflection: |
    When Peter climbs to the upper room in Joppa, the mourners have brought things to show him. The widows press around him in tears, holding out “the coats and garments which Dorcas had made.” Quite possibly they are wearing them. A widow in that world could easily go cold and unnoticed, and here was someone who had kept these women clothed.

    Luke calls her “a certain disciple,” and gives her name in two languages, Tabitha and Dorcas, as if she was loved in both. He records nothing that she said. Her following of Jesus was done with a needle, for one person at a time. And when she died, the church felt the loss so badly that they sent two men to another town to fetch an apostle. In the verses that follow, Peter prays and God gives her back to them alive.

    She can hardly have known, as she worked on a hem, that it would be held up one day as evidence. You may not think much of your own practical kindnesses either, the rides given and the soup delivered. The people who received them could probably list every one.
  actionStep: >-
    Find a good piece of clothing that you no longer wear and put it by the door to give away. Pray for whoever will wear it next.
  promptId: gratitude-27

- date: 06-27
  title: Plant Gardens in Babylon
  passageRef: Jeremiah 29:4-7
  passageText: "Yahweh of Armies, the God of Israel, says to all the captives whom I have caused to be carried away captive from Jerusalem to Babylon: “Build houses and dwell in them. Plant gardens and eat their fruit. Take wives and father sons and daughters. Take wives for your sons, and give your daughters to husbands, that they may bear sons and daughters. Multiply there, and don’t be diminished. Seek the peace of the city where I have caused you to be carried away captive, and pray to Yahweh for it; for in its peace you will have peace.”"
  reflection: |
    The exiles were living out of their bags, and their favorite prophets were telling them not to unpack. Babylon would soon fall, they said, and everyone would be home within a couple of years. Then a letter arrived from Jeremiah in Jerusalem. “Build houses and dwell in them. Plant gardens and eat their fruit.” It went on to mention grandchildren. Their hearts must have sunk.

    There was more. They were to “seek the peace of the city” and even pray for it, this city whose army had marched them from their homes. God did have a future for them, and the famous promise of it comes a few lines later. But it was seventy years off, and he did not want those years thrown away. He could be found in Babylon, and a good life could be lived there.

    You may be somewhere you never chose, in a town, a job, or a stage of life that you regard as temporary. It is natural to hold off on friendships and commitments until real life resumes. You can go on hoping for a change, and meanwhile put something in the ground. These days count as much as any others.
  actionStep: >-
    Do one small thing that says you live here: learn a neighbor’s name, hang a picture, or pick up litter on your street. Pray for the place as you do.
  promptId: journey-16

- date: 06-28
  title: Faithful over a Few Things
  passageRef: Matthew 25:19-21
  passageText: "Now after a long time the lord of those servants came, and reconciled accounts with them. He who received the five talents came and brought another five talents, saying, ‘Lord, you delivered to me five talents. Behold, I have gained another five talents in addition to them.’ His lord said to him, ‘Well done, good and faithful servant. You have been faithful over a few things, I will set you over many things. Enter into the joy of your lord.’"
  reflection: |
    The servant can hardly wait to show him. “Behold,” he says, like a child with a drawing, and sets down ten talents where there had been five. A talent was an enormous sum of money, and his master had handed it over and gone away for “a long time.” Jesus tells this story in his last days in Jerusalem, preparing his friends for the long stretch when they will have to carry on without seeing him.

    The master’s praise is “Well done, good and faithful servant.” He calls the five talents “a few things,” and the next servant, who started with two talents and made two more, will hear exactly the same speech. No one is compared with anyone else. Only the third comes to grief, the one who believed that his master was hard and was too afraid to try anything.

    Much depends, then, on what we think God is like. This master trusts people with a fortune, and what he wants in the end is their company: “Enter into the joy of your lord.” You will not be asked about the gifts that were given to somebody else. Take the few things that are yours and risk some use of them.
  actionStep: >-
    Count on your fingers a few things God has entrusted to you, such as a skill, a friendship, or a free hour. Pick one, and put a time on your calendar to use it for someone this week.
  promptId: scripture-26

# Small and faithful
- date: 06-29
  title: Four Little Teachers
  passageRef: Proverbs 30:24-28
  passageText: "There are four things which are little on the earth, but they are exceedingly wise: The ants are not a strong people, yet they provide their food in the summer. The hyraxes are but a feeble folk, yet make they their houses in the rocks. The locusts have no king, yet they advance in ranks. You can catch a lizard with your hands, yet it is in kings’ palaces."
  reflection: |
    Agur, who gave us this chapter of Proverbs, introduces himself as the most ignorant of men, and he seems to have spent a lot of time looking at the ground. He has found four creatures that are “little on the earth” and “exceedingly wise.” Each has an obvious disadvantage.

    Ants have no strength, so they start early and carry a crumb at a time. Hyraxes, plump animals about the size of a rabbit, cannot fight, so they live in the rocks and let the cliff be strong for them. Locusts have no leader, but they keep together. And the lizard, which any child can pick up, walks past the guards and lives in the palace.

    None of them overcomes its weakness. The ant never gets any bigger. Their wisdom lies in knowing what they are and arranging their lives accordingly.

    We spend a good deal of effort wishing away our limits, or disguising them. Agur might ask what a wise creature with exactly your limits would do. It might prepare a little each day, or stay close to others. It might make its home in the Rock, as the psalms so often advise, and feel no embarrassment about needing to.
  actionStep: >-
    Name one limit you have today, in energy, time, or ability. Change one plan to fit it, and thank God for making small creatures.
  promptId: growth-28

- date: 06-30
  title: Mustard Seed and Yeast
  passageRef: Luke 13:18-21
  passageText: "He said, “What is God’s Kingdom like? To what shall I compare it? It is like a grain of mustard seed which a man took and put in his own garden. It grew and became a large tree, and the birds of the sky live in its branches.” Again he said, “To what shall I compare God’s Kingdom? It is like yeast, which a woman took and hid in three measures of flour, until it was all leavened.”"
  reflection: |
    “What is God’s Kingdom like?” Jesus asks, and his hearers might have suggested an army or a mighty cedar. He has just healed a woman who had been bent over for eighteen years, and been scolded for doing it on the Sabbath. It was one woman in one village synagogue, and Rome was still in charge. Could that really be the reign of God?

    He answers with a man in a garden and a woman in a kitchen. The man plants a seed he could lose under a fingernail, and ends up with birds living in the branches. The woman works a little yeast into “three measures of flour,” enough to feed a village, and all of it rises. In both cases the small thing first disappears. One is buried and the other is hidden, and for a while anyone looking would say that nothing had happened.

    Half the year has now gone by, and your prayers and efforts may not seem to have added up to much. Jesus is not troubled by small beginnings or by long, uneventful middles. The gardener and the baker each did one modest thing and gave it time, because what they had put in was alive.
  actionStep: >-
    Do one kindness too small to be remarked on, such as refilling something or picking up a piece of litter. Ask God to make of it whatever he likes, and do not check on it.
  promptId: journey-04

# Dated feasts
- date: 2028-06-04
  title: Poured Out on All
  passageRef: Acts 2:14-18
  passageText: "But Peter, standing up with the eleven, lifted up his voice, and spoke out to them, “You men of Judea, and all you who dwell at Jerusalem, let this be known to you, and listen to my words. For these aren’t drunken, as you suppose, seeing it is only the third hour of the day. But this is what has been spoken through the prophet Joel: ‘It will be in the last days, says God, that I will pour out my Spirit on all flesh. Your sons and your daughters will prophesy. Your young men will see visions. Your old men will dream dreams. Yes, and on my servants and on my handmaidens in those days, I will pour out my Spirit, and they will prophesy.’”"
  reflection: |
    The first Christian sermon begins by explaining that nobody is drunk. It is only nine in the morning, Peter points out. A crowd has gathered at the sound of Galileans praising God in the languages of a dozen lands, and some are sneering. Seven weeks ago this man could not admit to a servant girl that he knew Jesus. Now he stands up in the same city and raises his voice.

    He finds the explanation in the prophet Joel: “I will pour out my Spirit on all flesh.” In earlier days the Spirit had come upon a judge here and a prophet there. Pouring is a different scale of giving. Joel spells out who will get wet, so that no one can be left off: sons and daughters, young and old, and the servants too, both men and women. The people least likely to be asked their opinion will have something from God to say.

    On this day of Pentecost, listen for yourself in that list. You may have assumed that you are too young to be taken seriously, too old for new dreams, or too ordinary altogether. God thought of that objection long ago and answered it in writing.
  actionStep: >-
    Ask the Holy Spirit for courage like Peter’s. Then ask a believer much older or younger than you what they are hoping God will do.
  promptId: growth-05
