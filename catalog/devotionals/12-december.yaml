# Advent, waiting in hope
- date: 12-01
  title: Tear the Heavens Open
  passageRef: Isaiah 64:1-4
  passageText: "Oh that you would tear the heavens, that you would come down, that the mountains might quake at your presence. As when fire kindles the brushwood, and the fire causes the water to boil; Make your name known to your adversaries, that the nations may tremble at your presence! When you did awesome things which we didn’t look for, you came down, and the mountains quaked at your presence. For from of old men have not heard, nor perceived by the ear, nor has the eye seen a God besides you, who works for him who waits for him."
  reflection: |
    Our waiting for Christmas begins with a shout. “Oh that you would tear the heavens, that you would come down.” The people praying have seen their temple burned and their towns emptied, and the sky over the ruins seems to be sealed shut. They are past asking for a little guidance. They want God to rip the thing like cloth and come in person, with mountains shaking, as he did at Sinai.

    In the middle of the outburst they remember something about those old rescues: they were “things which we didn’t look for.” God had never yet come in the way anyone predicted. So the prayer settles, without losing its heat, on what they know of him, that he “works for him who waits for him.” When the answer finally came, it was again unlooked for. He did come down, and he weighed about as much as any newborn.

    The weeks before Christmas can bring pressure to feel cheerful on schedule. This passage gives you a different way in. Start with whatever makes you want to cry out, in the world or in your own house. Longing for God to do something about it is exactly the right preparation for his coming.
  actionStep: >-
    Write the name of a situation that seems sealed shut on a scrap of paper. Tear the paper from top to bottom and pray, “Lord, come down into this.”
  promptId: scripture-20

- date: 12-02
  title: A Good Word From Prison
  passageRef: Jeremiah 33:14-16
  passageText: "“Behold, the days come,” says Yahweh, “that I will perform that good word which I have spoken concerning the house of Israel and concerning the house of Judah. In those days and at that time, I will cause a Branch of righteousness to grow up to David. He will execute justice and righteousness in the land. In those days Judah will be saved, and Jerusalem will dwell safely. This is the name by which she will be called: Yahweh our righteousness.”"
  reflection: |
    Jeremiah receives this promise while under arrest in the courtyard of the guard. The Babylonian army is outside the walls, and houses are being pulled down to shore up the defenses. For decades he has been the gloomy one, warning of disaster while others said that all was well. Now that everybody else has lost hope, he starts talking about the future.

    God has not forgotten “that good word which I have spoken.” The kings of David’s line have mostly been a disgrace, and the last of them is about to be led away in chains, but a Branch will grow from that family who will actually do what kings are for. He will deal justly, and people will live in safety. Even the city will get a new name, “Yahweh our righteousness.” Jerusalem had run out of any righteousness of its own, and it would be known by God’s instead, like someone adopted into a good family.

    If people have broken their word to you, you may have learned to keep your hopes low, with God as with everyone. He understands how that happens. This promise took some six centuries to reach a manger in David’s town, and in all that time he never let go of it.
  actionStep: >-
    Think of a small promise you have made and not yet kept. Keep it now, or set a time to, and thank God for keeping his.
  promptId: scripture-04

- date: 12-03
  title: The Master Puts On an Apron
  passageRef: Luke 12:35-37
  passageText: "Let your waist be dressed and your lamps burning. Be like men watching for their lord, when he returns from the wedding feast; that when he comes and knocks, they may immediately open to him. Blessed are those servants, whom the lord will find watching when he comes. Most certainly I tell you that he will dress himself, make them recline, and will come and serve them."
  reflection: |
    It is very late, and the master is still at the wedding. Nobody knows when he will be back, so the servants have tucked up their robes and are keeping oil in the lamps. Their job is not complicated. When the knock comes, they want to be awake and near the door. This, Jesus says, is how to wait for him.

    His listeners would have known how the story goes next: the master comes in, and the weary servants get his supper. But Jesus gives it an ending that no household had ever seen. The master tucks up his own robe. He will “make them recline, and will come and serve them.” Having come from one feast, he lays another for the staff. It would be hard to believe if Jesus had not later done very nearly this, with a towel and a basin.

    Talk of Christ’s return has made some people nervous since childhood, as though the point were to catch them out. Look at who is knocking and what he has in mind. Being ready for him means going on with your ordinary duties, faithfully and with an ear toward the door, because someone you love is on his way home.
  actionStep: >-
    Turn on a lamp near your door this evening, or choose now which one it will be. Let it be your way of saying, “Lord Jesus, you are expected here.”
  promptId: growth-26

- date: 12-04
  title: Green Growth on a Stump
  passageRef: Isaiah 11:1-2
  passageText: "A shoot will come out of the stock of Jesse, and a branch out of his roots will bear fruit. Yahweh’s Spirit will rest on him: the spirit of wisdom and understanding, the spirit of counsel and might, the spirit of knowledge and of the fear of Yahweh."
  reflection: |
    The chapter before this one ends with the sound of an ax. Isaiah has watched the proud powers of his day come down like a forest, and he knows that Judah’s royal family will be felled as well. When he looks at what is left of it, he doesn’t even use David’s name. He goes back to Jesse, David’s father, a man with some sheep in Bethlehem. The dynasty has been cut right down to where it started.

    Out of that stump comes a shoot. It would be easy to step on, and yet God’s own Spirit rests there, with everything the old kings lacked: wisdom to see what is really going on, strength to do something about it, and reverence for God. Christians recognize the carpenter from an unimportant branch of a once royal house, on whom the Spirit came down at the Jordan.

    You may have a stump or two in your own life, a place where something tall used to stand. God makes no promise here to put the same tree back. What he grows may begin low, off to one side, and look like very little for a long while. Roots can be alive under wood that seems entirely dead.
  actionStep: >-
    Look closely at a plant or a tree until you find its newest growth. Ask God to show you any small new thing in a part of your life that was cut back.
  promptId: journey-26

- date: 12-05
  title: Why It Is Taking So Long
  passageRef: 2 Peter 3:8-9
  passageText: "But don’t forget this one thing, beloved, that one day is with the Lord as a thousand years, and a thousand years as one day. The Lord is not slow concerning his promise, as some count slowness; but he is patient with us, not wishing that anyone should perish, but that all should come to repentance."
  reflection: |
    Within a generation or so of the resurrection, people were already making jokes about the wait. Where is this coming he promised? The first believers were dying, the sun rose and set as usual, and the scoffers seemed to have a point. Peter’s readers must have been asking the same thing privately, because he answers them with great affection, as “beloved.”

    He reminds them that God does not experience time as we do. A thousand years is no strain on him, and a single day is roomy enough for him to do a thousand years’ work. Then he gives the real reason. What looks like slowness is patience. God is “not wishing that anyone should perish,” and he is holding the door, like a driver who keeps the bus at the stop because he can see someone running. The passengers check their watches, but each of them was once the one on the sidewalk.

    We think of Advent as our time of waiting for God, and it turns out that he has been waiting for us. He has given you all the years you needed so far. He is just as unhurried, and just as eager, about the person you have nearly given up on.
  actionStep: >-
    The next time you are kept waiting today, pray for someone you long to see turn toward God. Decide now who it will be.
  promptId: gratitude-23

- date: 12-06
  title: Turn Us Again
  passageRef: Psalm 80:1-3
  passageText: "Hear us, Shepherd of Israel, you who lead Joseph like a flock, you who sit above the cherubim, shine out. Before Ephraim and Benjamin and Manasseh, stir up your might! Come to save us! Turn us again, God. Cause your face to shine, and we will be saved."
  reflection: |
    The names in this prayer tell a sad story. Joseph, Ephraim, and Manasseh were tribes of the north, and the psalm seems to come from the years when Assyria was tearing that region apart. In the wilderness, Ephraim, Manasseh, and Benjamin had camped and marched together, close to the tent where God was enthroned above the cherubim. Now they feel like a flock whose shepherd has gone to sleep, and they call on him to stir himself.

    They ask to be saved from their enemies, naturally. But the line that they repeat, three times before the psalm is over, asks for something closer to home: “Turn us again, God.” They have been facing the wrong way, and they no longer trust themselves to turn around. Even their repentance will have to be a gift. The word “again” admits that they have needed this before.

    There are times when you can’t work up the desire to pray, and the most you can say is that you wish you wanted to. That is enough to begin with. A plant on a windowsill turns because the light is shining on it, and this psalm asks God to shine first.
  actionStep: >-
    Sit with your back to a window or a lamp. Slowly turn to face the light, and pray, “Turn me again, God.”
  promptId: journey-10

- date: 12-07
  title: Between the Two Rains
  passageRef: James 5:7-8
  passageText: "Be patient therefore, brothers, until the coming of the Lord. Behold, the farmer waits for the precious fruit of the earth, being patient over it, until it receives the early and late rain. You also be patient. Establish your hearts, for the coming of the Lord is at hand."
  reflection: |
    A farmer in the hills of Judea depended on two spells of rain. The early one softened the ground for sowing, and the late one, months afterward, filled out the grain. He could do nothing to bring on either. In between he weeded, mended his tools, and looked at the sky, and he did not dig up the seed to see how it was getting along.

    James offers this man as a model to people with good reason to be impatient. He has just denounced landowners who held back the wages of their field hands, and some of his readers may have been those workers. He has called the injustice by its name and told them that God has heard. Now he says, “Establish your hearts.” The Lord is coming to put things right, and they need a way to last until then without going sour. His very next warning is against grumbling at each other.

    That is shrewd, because the strain of a long wait usually lands on whoever is nearest. We can’t reach the real cause, so we snap at a friend. The first rain has already fallen; Christ has come once. While you watch for the second, be gentle with the others in the field.
  actionStep: >-
    Think of someone who has been getting the sharp edge of your stress. Offer them a short apology or an unexpected kindness today.
  promptId: growth-02

# Advent, preparing the way of peace
- date: 12-08
  title: Comfort, Said Twice
  passageRef: Isaiah 40:1-5
  passageText: "“Comfort, comfort my people,” says your God. “Speak comfortably to Jerusalem; and call out to her that her warfare is accomplished, that her iniquity is pardoned, that she has received of Yahweh’s hand double for all her sins.” The voice of one who calls out, “Prepare the way of Yahweh in the wilderness! Make a level highway in the desert for our God. Every valley shall be exalted, and every mountain and hill shall be made low. The uneven shall be made level, and the rough places a plain. Yahweh’s glory shall be revealed, and all flesh shall see it together; for the mouth of Yahweh has spoken it.”"
  reflection: |
    After many chapters of warning, the book of Isaiah changes its voice. “Comfort, comfort my people,” God says, repeating the word as you would to someone who is sobbing. The exiles in Babylon had wondered whether they were still his people at all. Now they hear that the hard years are over and that their sin is pardoned.

    Then another voice calls for road work. Valleys are to be filled and hills leveled, all the way across the desert that lies between Babylon and home. This is to be “a level highway in the desert for our God,” so he is the one making the trip. He is coming to get them, and the pardon has been announced before a single shovel is lifted. Much later, John the Baptist would take these words as his life’s work.

    Preparing for Christ can come to feel like one more project in a crowded month. It is closer to clearing the path when you know that a dear friend is already on the way. And since the first command in the passage is to comfort someone, that may be the best place to start.
  actionStep: >-
    Send a gentle message to someone who has had a hard year. Give no advice; just tell them that they are loved and remembered.
  promptId: growth-29

- date: 12-09
  title: An Old Prayer, Heard
  passageRef: Luke 1:11-14
  passageText: "An angel of the Lord appeared to him, standing on the right side of the altar of incense. Zacharias was troubled when he saw him, and fear fell upon him. But the angel said to him, “Don’t be afraid, Zacharias, because your request has been heard. Your wife, Elizabeth, will bear you a son, and you shall call his name John. You will have joy and gladness, and many will rejoice at his birth.”"
  reflection: |
    Which request does the angel mean? Zacharias is an elderly priest, chosen by lot for the honor of a lifetime, and he is alone in the sanctuary offering incense for the nation. Presumably he has been praying for Israel. But when the angel says, “your request has been heard,” he goes on to talk about a baby. It may have been a very long time since Zacharias and Elizabeth last asked for that.

    Luke has been careful to tell us that they were both good and faithful people. Their childlessness was no punishment, whatever the neighbors thought. And now it appears that their private sorrow and their people’s long hope are to have the same answer, a boy named John who will get Israel ready for the Lord. Zacharias finds this so hard to believe that he is left speechless for nine months. The child comes regardless.

    Many faithful people ask for a child, or for something else just as dear, and never receive it, and this story should not be waved at them. What it does show is that a prayer stays with God after we have stopped saying it. The things you asked for years ago, with your whole heart, were heard, and he has mislaid none of them.
  actionStep: >-
    Recall a prayer from long ago that you no longer pray. Tell God how you feel about it now, and thank him for having listened.
  promptId: journey-13

- date: 12-10
  title: The Refiner Sits Close
  passageRef: Malachi 3:1-3
  passageText: "“Behold, I send my messenger, and he will prepare the way before me; and the Lord, whom you seek, will suddenly come to his temple; and the messenger of the covenant, whom you desire, behold, he comes!” says Yahweh of Armies. But who can endure the day of his coming? And who will stand when he appears? For he is like a refiner’s fire, and like launderers’ soap; and he will sit as a refiner and purifier of silver, and he will purify the sons of Levi, and refine them as gold and silver; and they shall offer to Yahweh offerings in righteousness."
  reflection: |
    Malachi’s neighbors had been asking where the God of justice was. They wanted him to come and deal with the wicked, by whom they meant other people. The prophet has good news: the Lord they are seeking will come, and suddenly. Then he asks whether they have thought this through. God intends to start at the temple, with his own priests, who have been offering him the animals that nobody else wanted.

    He will be “like a refiner’s fire, and like launderers’ soap.” Neither sounds comfortable. But you only refine what you know to be silver, and you only scrub a garment that you mean to wear again. Both are ways of keeping something. And the refiner, Malachi says, “will sit.” This is slow, attentive work, done at close range by someone who has no intention of losing any of the metal.

    It would be wrong to read every hardship as God turning up the heat. More often his refining comes as a moment of uncomfortable clarity, when you hear how you sounded or see why you really did it. You can stay in that moment without panic. He is removing something that was never the precious part of you.
  actionStep: >-
    Wash your hands slowly with soap. As you rinse them, ask God to clean away one attitude that you would be glad to be rid of.
  promptId: scripture-13

- date: 12-11
  title: If You Have Two Coats
  passageRef: Luke 3:10-14
  passageText: "The multitudes asked him, “What then must we do?” He answered them, “He who has two coats, let him give to him who has none. He who has food, let him do likewise.” Tax collectors also came to be baptized, and they said to him, “Teacher, what must we do?” He said to them, “Collect no more than that which is appointed to you.” Soldiers also asked him, saying, “What about us? What must we do?” He said to them, “Extort from no one by violence, neither accuse anyone wrongfully. Be content with your wages.”"
  reflection: |
    John the Baptist has been preaching about axes and fire, and the shaken crowd asks what they should do. This man of the desert tells them to look at their clothes. “He who has two coats, let him give to him who has none.” The same goes for lunch.

    Then come the tax collectors and the soldiers, people whose jobs made them widely hated. John does not even tell them to resign. He sends them back to work, and puts his finger on the particular temptation of each trade. The one who handles money must stop padding the bill. The one who carries a weapon must stop using it to frighten people into paying. Every answer he gives concerns possessions or power, and every one could be acted on by the next morning.

    We sometimes prefer our spiritual problems to be vague, since a vague problem makes no demands. John would ask what you do all day, and who is affected by the way you do it. Getting ready for Christ might involve your closet, your invoices, or your tone with someone who can’t answer back. It will be something you are able to do.
  actionStep: >-
    Find one good thing that you own two of. Put the spare in a bag by the door, and decide who will receive it.
  promptId: gratitude-29

- date: 12-12
  title: Where Mercy Meets Truth
  passageRef: Psalm 85:8-11
  passageText: "I will hear what God, Yahweh, will speak, for he will speak peace to his people, his saints; but let them not turn again to folly. Surely his salvation is near those who fear him, that glory may dwell in our land. Mercy and truth meet together. Righteousness and peace have kissed each other. Truth springs out of the earth. Righteousness has looked down from heaven."
  reflection: |
    Halfway through Psalm 85, the praying stops and one person says, “I will hear what God, Yahweh, will speak.” The people have been asking whether God will be angry forever. They have been restored once, but life is still thin and hard. Now the psalmist falls silent to listen, and he is already sure what kind of word it will be: “he will speak peace to his people.”

    What he hears, he describes as a reunion. “Mercy and truth meet together. Righteousness and peace have kissed each other.” In our experience these are often kept apart. We get peace at a family table by agreeing not to mention things, or someone finally tells the truth and the peace is over. In God they have never been at odds. Christians have long read these lines with Bethlehem in mind, where heaven looked down and truth sprang up from the earth, in one who saw people exactly as they were and loved them.

    Most of us favor one of the pair. If you are quick with the truth, ask for mercy to go with it. If you keep the peace by swallowing everything, ask for the courage to be honest. You can learn both from the way God speaks to you.
  actionStep: >-
    Before your next difficult conversation, be silent with God for two minutes. Then choose one true thing and one merciful thing that you could say.
  promptId: growth-23

- date: 12-13
  title: Little Bethlehem
  passageRef: Micah 5:2-4
  passageText: "But you, Bethlehem Ephrathah, being small among the clans of Judah, out of you one will come out to me that is to be ruler in Israel; whose goings out are from of old, from ancient times. Therefore he will abandon them until the time that she who is in labor gives birth. Then the rest of his brothers will return to the children of Israel. He shall stand, and shall shepherd in the strength of Yahweh, in the majesty of the name of Yahweh his God: and they will live, for then he will be great to the ends of the earth."
  reflection: |
    Jerusalem is under threat, and its king is being publicly humiliated, when Micah turns his back on the capital and speaks to a village a few miles down the road. Bethlehem is “small among the clans of Judah,” hardly worth counting when troops are called up. Micah came from a country town himself. He remembers that God went there once before to find a king, and chose the youngest son, the one nobody had bothered to call in from the sheep.

    It will happen again. After a time of anguish, which the prophet compares to labor, a ruler will come from that same village, though his origins go back beyond memory. “He shall stand, and shall shepherd in the strength of Yahweh.” Scattered relatives will come home, and because he stays on his feet, the flock can finally lie down. Centuries later, Herod’s scholars could quote this passage at once. There is no record that any of them walked over to look.

    It is easy to suppose that the real work of God goes on somewhere else, in bigger churches or more interesting lives. His record suggests otherwise. Your street is quite large enough for him, and so is the small part you play in it.
  actionStep: >-
    Pray for the place where you live, by name. Include one neighbor or local worker whom most people overlook.
  promptId: growth-26

- date: 12-14
  title: Dawn From on High
  passageRef: Luke 1:76-79
  passageText: "And you, child, will be called a prophet of the Most High; for you will go before the face of the Lord to prepare his ways, to give knowledge of salvation to his people by the remission of their sins, because of the tender mercy of our God, by which the dawn from on high will visit us, to shine on those who sit in darkness and the shadow of death; to guide our feet into the way of peace."
  reflection: |
    For nine months Zacharias has been unable to speak, and now that his voice is back, he uses it to sing. Most of the song is about God and Israel. Only near the end does he look down at the eight-day-old baby and say, “And you, child.” He tells his son what he will do when he grows up: go ahead of the Lord and let people know that their sins can be forgiven.

    It is all “because of the tender mercy of our God,” he says, and he finds a picture for it. Think of travelers overtaken by night on a dangerous road. They cannot see where to step, so they have done the only sensible thing and sat down. No amount of effort will help them. Then the sky begins to pale, and “the dawn from on high” finds them right where they stopped, and there is the path, a few feet away.

    If you are stuck, you may have been blaming yourself for not pressing on. This song has only tenderness for “those who sit in darkness.” The light comes to them first, and the walking comes afterward. Even then it is feet that are guided, a step at a time, toward peace.
  actionStep: >-
    Open a curtain or light a candle, and watch the light for a minute. Ask God to show you just the next step in one unclear matter.
  promptId: gratitude-24

# Advent, joy draws near
- date: 12-15
  title: Weak Hands and Desert Flowers
  passageRef: Isaiah 35:1-4
  passageText: "The wilderness and the dry land will be glad. The desert will rejoice and blossom like a rose. It will blossom abundantly, and rejoice even with joy and singing. Lebanon’s glory will be given to it, the excellence of Carmel and Sharon. They will see Yahweh’s glory, the excellence of our God. Strengthen the weak hands, and make the feeble knees firm. Tell those who have a fearful heart, “Be strong! Don’t be afraid! Behold, your God will come with vengeance, God’s retribution. He will come and save you.”"
  reflection: |
    A desert can hold seeds for years. The ground looks as if nothing has ever lived there, and then rain falls and within weeks it is covered in flowers. Isaiah sees that happening on a grand scale when God comes to his people. The wasteland will be as lush as the forests of Lebanon, and so happy about it that it sings.

    But the people he is addressing aren’t singing yet. He describes them with a good eye for what fear does to a body: the hands go slack, the knees wobble, the heart races. They get no rebuke. Instead, others are told to go and steady them, and are given the words to use: “He will come and save you.” Even the mention of vengeance is meant as comfort. To people who have long been at the mercy of the cruel, it says that God will deal with the wrong, and that they can leave it to him.

    Evidently God expects that frightened people will need to hear this from someone else. It is hard to firm up your own knees. Some days you will be the one who brings the message, and on other days it is just as faithful to ask a friend to say it to you.
  actionStep: >-
    Rest your hands on your knees and say, “He will come and save you.” Then send those words to a frightened friend, or ask a friend to say them to you.
  promptId: gratitude-26

- date: 12-16
  title: A Question From John’s Cell
  passageRef: Matthew 11:2-6
  passageText: "Now when John heard in the prison the works of Christ, he sent two of his disciples and said to him, “Are you he who comes, or should we look for another?” Jesus answered them, “Go and tell John the things which you hear and see: the blind receive their sight, the lame walk, the lepers are cleansed, the deaf hear, the dead are raised up, and the poor have good news preached to them. Blessed is he who finds no occasion for stumbling in me.”"
  reflection: |
    John had been so sure. He had stood in the Jordan and announced someone mightier than himself, who would clear the threshing floor and burn the chaff. Now he is in Herod’s prison, Herod is doing fine, and the reports about Jesus are full of mercy, with no sign of the fire. So the boldest preacher in Israel sends a message: “Are you he who comes, or should we look for another?”

    Jesus sends back the news, in phrases John would recognize from Isaiah. Blind people are seeing, lame people are walking, and the poor are hearing something good for once. It is really happening, though in a different order than John expected. The list says nothing of prisoners going free, and John will not. Jesus adds a gentle blessing for anyone who can bear with him when he is not what they pictured. Then, as the messengers leave, he tells the crowd that no one greater than John has ever been born.

    He says that about a man who has just doubted him. Faith can falter when you are shut in and tired and the help seems to be going to other people. Do what John did with the question, and send it straight to Jesus.
  actionStep: >-
    Ask Jesus your most honest question, in one sentence. Then ask a friend to tell you one good thing they have seen God do lately.
  promptId: journey-08

- date: 12-17
  title: Carrying Seed, Carrying Sheaves
  passageRef: Psalm 126:1-6
  passageText: "When Yahweh brought back those who returned to Zion, we were like those who dream. Then our mouth was filled with laughter, and our tongue with singing. Then they said among the nations, “Yahweh has done great things for them.” Yahweh has done great things for us, and we are glad. Restore our fortunes again, Yahweh, like the streams in the Negev. Those who sow in tears will reap in joy. He who goes out weeping, carrying seed for sowing, will certainly come again with joy, carrying his sheaves."
  reflection: |
    Can you remember a piece of news so good that you thought you must be dreaming? The singers of Psalm 126 could. God had brought them back to Zion, and they had laughed until the neighboring nations remarked on it. They tell the story with relish. Then, without any warning, they say, “Restore our fortunes again,” and we realize that all that laughter was some time ago.

    They offer God two pictures of how he might do it. One is the Negev, where a dry streambed can fill in minutes after a distant storm. Joy sometimes comes like that, with no effort of ours. The other is slower. A farmer in a lean year takes grain that his family could have eaten and walks out to bury it, crying as he goes. He doesn’t wait until he feels hopeful. The seed grows just as well for having been sown in tears, and he “will certainly come again with joy.”

    This month can sharpen the contrast between happier years and the present one. You may be wrapping gifts or singing carols with a lump in your throat. Those small acts of love are seed, and God knows what it cost you to carry them out to the field.
  actionStep: >-
    Find a photograph from a time when you laughed hard. Thank God for that day, and ask him, “Do it again.”
  promptId: gratitude-11

- date: 12-18
  title: On His Shoulders
  passageRef: Isaiah 9:6-7
  passageText: "For a child is born to us. A son is given to us; and the government will be on his shoulders. His name will be called Wonderful Counselor, Mighty God, Everlasting Father, Prince of Peace. Of the increase of his government and of peace there shall be no end, on David’s throne, and on his kingdom, to establish it, and to uphold it with justice and with righteousness from that time on, even forever. The zeal of Yahweh of Armies will perform this."
  reflection: |
    One verse before this promise, Isaiah describes a bonfire. The boots of marching soldiers and their bloodstained uniforms are being burned, because nobody will need them again. To people in the path of the Assyrian army, it must have sounded wonderful, and they would want to know what mighty force could bring it about. His explanation is a birth announcement: “For a child is born to us.”

    The names that follow are far too large for any cradle, and too large for any king that Judah ever had. This ruler will know what to do, and he will have the strength to do it. He will care for his people like a father who never dies. His peace will keep spreading, because it rests on justice. Only a few lines earlier, the people had an oppressor’s rod across their own shoulders. Now the weight has moved: “the government will be on his shoulders.”

    Check your shoulders as you read this. Many of us are trying to govern a small kingdom, seeing to it that everyone is happy and that nothing goes wrong. You have your part to do, but the outcome was never assigned to you. The passage ends by saying who will see to it: “The zeal of Yahweh of Armies will perform this.”
  actionStep: >-
    Lift your shoulders toward your ears, then let them drop. Choose the one of his four names that you most need, and call on him by it.
  promptId: growth-06

- date: 12-19
  title: Greeted Before She Is Asked
  passageRef: Luke 1:28-33
  passageText: "Having come in, the angel said to her, “Rejoice, you highly favored one! The Lord is with you. Blessed are you among women!” But when she saw him, she was greatly troubled at the saying, and considered what kind of salutation this might be. The angel said to her, “Don’t be afraid, Mary, for you have found favor with God. Behold, you will conceive in your womb and give birth to a son, and shall name him ‘Jesus.’ He will be great and will be called the Son of the Most High. The Lord God will give him the throne of his father David, and he will reign over the house of Jacob forever. There will be no end to his Kingdom.”"
  reflection: |
    Gabriel’s previous errand took him to a priest in the temple. This one takes him to a young woman in Nazareth, a village that the Old Testament never mentions. “Rejoice, you highly favored one! The Lord is with you.” Luke says that she was greatly troubled, and it is the greeting that troubles her, more than the angel. She stands there turning it over, wondering what it could mean for someone like her to be addressed like that.

    The angel calls her by name and tells her about the favor a second time. Only then does he go on to the son she will bear, and to David’s throne and a kingdom without end. God’s delight in her is declared before her task is. She will need to remember it, because being favored is going to include a birth far from home, a flight to Egypt, and a place at the foot of a cross.

    Mary’s calling is hers alone. But through her son, the words “The Lord is with you” have come to be true for all of us. You may find, as she did, that kindness is more unsettling than a command would be. Take your time with it, and let God greet you before you ask what needs doing.
  actionStep: >-
    Before your next task, pause and say your own name, followed by “the Lord is with you.” Then greet the next person you meet with real warmth.
  promptId: scripture-01

- date: 12-20
  title: Let It Be Done
  passageRef: Luke 1:34-38
  passageText: "Mary said to the angel, “How can this be, seeing I am a virgin?” The angel answered her, “The Holy Spirit will come on you, and the power of the Most High will overshadow you. Therefore also the holy one who is born from you will be called the Son of God. Behold, Elizabeth your relative also has conceived a son in her old age; and this is the sixth month with her who was called barren. For nothing spoken by God is impossible.” Mary said, “Behold, the servant of the Lord; let it be done to me according to your word.” The angel departed from her."
  reflection: |
    Mary has one question, and it is a practical one: “How can this be, seeing I am a virgin?” The angel treats it with respect. His answer is full of mystery, about the Holy Spirit and the overshadowing power of God, in words that recall the cloud settling on the tabernacle. But he also gives her something she can go and see. Her relative Elizabeth is six months pregnant. There is one other woman in the world who will understand, and now Mary knows where to find her.

    A great deal is left unexplained. Nothing has been said about what to tell Joseph, or her parents, or how she will be treated in the village. She knows who is asking, and on that basis she gives her answer: “let it be done to me according to your word.” It is a free and courageous reply. Then Luke adds, “The angel departed from her,” and she is standing in the same room as before, with the day’s work still to do.

    We would often like to see the whole plan before agreeing to any of it. God more commonly gives enough light for a yes, and a companion for what follows. Ask your questions, as Mary did. Then consider who your Elizabeth might be.
  actionStep: >-
    Open your hands and offer God your yes in one matter that you know is right but find daunting. Tell one trusted person about it.
  promptId: journey-19

- date: 12-21
  title: Mary Finds Her Song
  passageRef: Luke 1:46-50
  passageText: "Mary said, “My soul magnifies the Lord. My spirit has rejoiced in God my Savior, for he has looked at the humble state of his servant. For behold, from now on, all generations will call me blessed. For he who is mighty has done great things for me. Holy is his name. His mercy is for generations of generations on those who fear him.”"
  reflection: |
    Mary did not sing when the angel came. The song arrives days later, after a long walk into the hill country, when Elizabeth opens the door and blesses her before she can explain a thing. Once another person has believed her, the joy comes pouring out. Much of the wording is drawn from the psalms and from Hannah’s prayer, which she must have known by heart.

    “My soul magnifies the Lord.” She cannot make God any greater than he is, but he has come to fill her whole view. What amazes her is that “he has looked at the humble state of his servant.” She belongs to the class of people whom the important look past, and the Mighty One has looked straight at her. She concludes that this is what he is like with everyone who reveres him, in every generation. The rest of her song has the hungry being fed and the powerful coming down from their thrones.

    All of us magnify something. Go over a worry often enough, and it will fill the frame. None of Mary’s difficulties had been solved when she sang, but for a while she gave her closest attention to what God had done, and you can borrow her words to do the same.
  actionStep: >-
    Read Mary’s words aloud, standing if you can. Stop after “great things for me” and name one of your own.
  promptId: gratitude-20

# Christmas, God with us
- date: 12-22
  title: Beautiful, Dusty Feet
  passageRef: Isaiah 52:7-9
  passageText: "How beautiful on the mountains are the feet of him who brings good news, who publishes peace, who brings good news, who proclaims salvation, who says to Zion, “Your God reigns!” Your watchmen lift up their voice. Together they sing; for they shall see eye to eye when Yahweh returns to Zion. Break out into joy! Sing together, you waste places of Jerusalem; for Yahweh has comforted his people. He has redeemed Jerusalem."
  reflection: |
    Before there were faster ways to send news, a city waiting to hear about a battle watched the hills for a runner. Isaiah pictures the lookouts on Jerusalem’s broken walls straining their eyes, until someone spots a figure on the ridge. His feet must be filthy and bleeding by now, and they are the most beautiful things that anyone has ever seen. He has just enough breath left for the message: “Your God reigns!”

    The watchmen begin to sing, because behind the runner they can see God himself coming home to Zion. And then the prophet turns to the rubble and asks it to join in. “Sing together, you waste places of Jerusalem.” Not one stone has been put back yet. The ruins are invited to sing as ruins, on the strength of the news.

    Christmas is nearly here, and parts of your life may be in no condition for it. There may be a rift unmended or an empty chair, or just a great deal that hasn’t been done. The news does not depend on your being ready. God has come to comfort his people, and the waste places were always meant to have a part in the music.
  actionStep: >-
    Sing or hum one verse of a carol in the least festive spot in your home. Thank God for the person who first brought you the good news.
  promptId: gratitude-30

- date: 12-23
  title: Joseph Changes His Plans
  passageRef: Matthew 1:20-23
  passageText: "But when he thought about these things, behold, an angel of the Lord appeared to him in a dream, saying, “Joseph, son of David, don’t be afraid to take to yourself Mary, your wife, for that which is conceived in her is of the Holy Spirit. She shall give birth to a son. You shall name him Jesus, for it is he who shall save his people from their sins.” Now all this has happened that it might be fulfilled which was spoken by the Lord through the prophet, saying, “Behold, the virgin shall be with child, and shall give birth to a son. They shall call his name Immanuel;” which is, being interpreted, “God with us.”"
  reflection: |
    Joseph has made up his mind and gone to bed. Mary is pregnant, he knows that the child is not his, and he has worked out the kindest course he can think of, which is to end the engagement privately and spare her a public scandal. It is a decent decision, carefully reached, and it is wrong, because there is something he doesn’t know.

    God does not leave him to his mistake. In a dream he is told, “don’t be afraid to take to yourself Mary, your wife,” and he is given a job. He is to name the baby, and so claim him as his own. The name is Jesus, because he will save his people from their sins. Matthew adds a second name from Isaiah, Immanuel, “God with us.” For Joseph, God’s presence had first looked like the ruin of all his plans. The Gospels record not one word of his. He wakes up and does as he was told.

    If you lie awake afraid of making the wrong choice, take heart from him. Think it through as honestly and mercifully as you can, and then sleep. The God who is with us knows how to redirect a willing person.
  actionStep: >-
    Name a decision that is weighing on you. Pray, “Immanuel, if I have this wrong, show me,” and leave it with him until tomorrow.
  promptId: journey-06

- date: 12-24
  title: Laid in a Feeding Trough
  passageRef: Luke 2:4-7
  passageText: "Joseph also went up from Galilee, out of the city of Nazareth, into Judea, to David’s city, which is called Bethlehem, because he was of the house and family of David; to enroll himself with Mary, who was pledged to be married to him as wife, being pregnant. While they were there, the day had come for her to give birth. She gave birth to her firstborn son. She wrapped him in bands of cloth, and laid him in a feeding trough, because there was no room for them in the inn."
  reflection: |
    Luke tells it in a few plain sentences. An emperor wants a count, so a couple has to travel at the worst possible time. The town is full. “While they were there, the day had come for her to give birth,” as such days do, whether or not anything is ready. There are no angels in these verses and no music, only a young mother a long way from home, doing what needs to be done.

    She wraps him in bands of cloth, as any mother would, so that he will feel held. Then she looks around for somewhere to put him down, and there is the trough that the animals eat from. The one through whom the world was made is small enough to fit in it. He cannot lift his own head. God has come among us in a form that nobody could be afraid of, and has trusted himself to our care.

    Tonight may find you in a crowded house, or at work, or alone. It may be far from the evening you would have planned. The first Christmas was makeshift too, and he came into it just as it was. Whatever space you have for him will do.
  actionStep: >-
    Dim the lights and read the passage aloud, by yourself or with whoever is near. Keep a minute of silence, and welcome him.
  promptId: scripture-18

- date: 12-25
  title: Born to You Today
  passageRef: Luke 2:8-12
  passageText: "There were shepherds in the same country staying in the field, and keeping watch by night over their flock. Behold, an angel of the Lord stood by them, and the glory of the Lord shone around them, and they were terrified. The angel said to them, “Don’t be afraid, for behold, I bring you good news of great joy which will be to all the people. For there is born to you today, in David’s city, a Savior, who is Christ the Lord. This is the sign to you: you will find a baby wrapped in strips of cloth, lying in a feeding trough.”"
  reflection: |
    News that Christ was born came first to people working the night shift. They were out in a field with their sheep, expecting nothing but morning, when the dark blazed up around them and they were terrified. So the first words of the Christmas message are the ones that frightened people need: “Don’t be afraid.”

    A birth announcement usually says that a child has been born to his parents. This one says, “there is born to you today.” He is theirs, these men whose names we never learn, and the joy is for “all the people,” which leaves nobody outside it. The titles are as high as titles go: Savior, Christ, the Lord. And the sign by which they will know him is a feeding trough. Shepherds would never have been let into a palace, but they knew their way around a place like that. They could go in their work clothes.

    However you feel this morning, merry or weary or missing someone, the news is the same, and you don’t have to produce it or live up to it. It has happened. A Savior has been born, and he has been born to you. Come as you are and have a look at him.
  actionStep: >-
    Say aloud, “A Savior is born to me today.” Then call or message someone who may be alone, and wish them a joyful Christmas.
  promptId: scripture-05

- date: 12-26
  title: Back to the Sheep
  passageRef: Luke 2:16-20
  passageText: "They came with haste, and found both Mary and Joseph, and the baby was lying in the feeding trough. When they saw it, they publicized widely the saying which was spoken to them about this child. All who heard it wondered at the things which were spoken to them by the shepherds. But Mary kept all these sayings, pondering them in her heart. The shepherds returned, glorifying and praising God for all the things that they had heard and seen, just as it was told them."
  reflection: |
    The angels have gone, and what the shepherds find at the end of their run is a man, a woman, and a baby. It is all “just as it was told them,” and that is enough to set them talking. They tell everyone within reach. Even Mary and Joseph seem to hear about the glory in the sky secondhand, from these breathless strangers.

    Luke then shows two ways of taking it in. The shepherds are noisy, praising God all the way down the street. Mary says nothing. She “kept all these sayings, pondering them in her heart,” laying one beside another, the angel’s promise of a throne and this bed of straw. It will take her a lifetime. Luke seems to think well of both responses, so you need not worry if your own joy is the slow and silent kind.

    And then “The shepherds returned.” The sheep still needed watching, and the nights were as long as ever. After a great day there are dishes to wash, and a little flatness is natural. But they went back knowing who was alive in the world, just over the hill, and that stayed true on every ordinary night afterward.
  actionStep: >-
    Choose one moment from the past two days that you want to keep. Think it over with God while you wash a few dishes or tidy a room.
  promptId: scripture-01

- date: 12-27
  title: The Word Moves In
  passageRef: John 1:14-16
  passageText: "The Word became flesh, and lived among us. We saw his glory, such glory as of the one and only Son of the Father, full of grace and truth. John testified about him. He cried out, saying, “This was he of whom I said, ‘He who comes after me has surpassed me, for he was before me.’” From his fullness we all received grace upon grace."
  reflection: |
    John’s Christmas story has no stable in it. He starts before creation, with the Word who was with God and was God, and through whom everything was made. Then he writes a sentence that must have stopped his first readers short: “The Word became flesh, and lived among us.” Flesh is the part of us that gets hungry, catches colds, and needs to lie down. This Gospel will show Jesus tired beside a well and crying near a grave.

    In the wilderness, God’s glory had filled a tent in the middle of Israel’s camp, and even Moses could not go in. Now, John says, “We saw his glory,” across a table and along a road. Those who lived closest to him, and had every chance to find him out, report that he was “full of grace and truth.” They kept drawing on that fullness and never reached the bottom. It was “grace upon grace,” one arriving behind another like waves.

    By this point in December your body may be asking for some attention. It is no obstacle to your life with God, who thought a body worth having. You can come to him tired, and you have not used up your share of his kindness.
  actionStep: >-
    Give your body one simple kindness, such as a glass of water, a stretch, or a short walk. Thank Jesus that he knows what it is to need these things.
  promptId: gratitude-07

- date: 12-28
  title: By Night to Egypt
  passageRef: Matthew 2:13-15
  passageText: "Now when they had departed, behold, an angel of the Lord appeared to Joseph in a dream, saying, “Arise and take the young child and his mother, and flee into Egypt, and stay there until I tell you, for Herod will seek the young child to destroy him.” He arose and took the young child and his mother by night, and departed into Egypt, and was there until the death of Herod; that it might be fulfilled which was spoken by the Lord through the prophet, saying, “Out of Egypt I called my son.”"
  reflection: |
    The visitors from the east have barely left when Joseph is shaken out of sleep. Herod means to kill the child. There is no time for goodbyes; he “took the young child and his mother by night,” and by sunrise they are on the road to another country. Some of Jesus’ earliest days are spent among foreigners, in a family that cannot safely go home.

    What happens in Bethlehem after they leave is unbearable, and Matthew does not explain it. He lets us hear the mothers weeping. This is the world that God chose to enter, and he took no exemption from it. The child who escapes this ruler will one day stand before another and will not escape. Matthew also hears an echo in the journey, “Out of Egypt I called my son.” Jesus is retracing the path of his people, going down into the place of their old suffering.

    God’s instruction to a family in danger was to flee. If you ever need to leave somewhere to be safe, you are in holy company. And someone in Egypt must have rented these strangers a room, or given the man with the accent some work, without ever learning whom they had helped.
  actionStep: >-
    Pray for families who are fleeing their homes today. Look up one group near you that welcomes refugees, and find out what it needs.
  promptId: growth-24

# Closing the year in peace
- date: 12-29
  title: Simeon Goes Off Duty
  passageRef: Luke 2:27-32
  passageText: "He came in the Spirit into the temple. When the parents brought in the child, Jesus, that they might do concerning him according to the custom of the law, then he received him into his arms, and blessed God, and said, “Now you are releasing your servant, Master, according to your word, in peace; for my eyes have seen your salvation, which you have prepared before the face of all peoples; a light for revelation to the nations, and the glory of your people Israel.”"
  reflection: |
    The temple courts were full of people, and there was nothing to mark out one poor couple with a six-week-old baby. But Simeon had been promised that he would see the Messiah before he died, and long waiting had sharpened his eyes. He crosses the pavement, and Mary lets a stranger take her son in his arms.

    “Now you are releasing your servant, Master,” he says, like a sentry who has been told that he can go off duty. Consider how little he has actually seen. Rome still rules. The child has not taught or healed anyone, and Simeon has no expectation of being there when he does. Yet he says, “my eyes have seen your salvation,” and he can already make out its light reaching the farthest nations. He is holding the beginning, and he trusts God for the rest.

    Christians have prayed his words at bedtime for many centuries, because every day ends with things incomplete. So does every year. You may have hoped to be further along by now, or to have seen some long trouble resolved. You can be released from this year in peace all the same. Christ has come, and what he has begun is in good hands.
  actionStep: >-
    Name one unfinished thing that you will carry into the new year. Pray Simeon’s words over it now, and again when you lie down tonight.
  promptId: gratitude-19

- date: 12-30
  title: Adopted in the Fullness of Time
  passageRef: Galatians 4:4-7
  passageText: "But when the fullness of the time came, God sent out his Son, born to a woman, born under the law, that he might redeem those who were under the law, that we might receive the adoption of children. And because you are children, God sent out the Spirit of his Son into your hearts, crying, “Abba, Father!” So you are no longer a bondservant, but a son; and if a son, then an heir of God through Christ."
  reflection: |
    Paul tells the Christmas story in half a sentence: “God sent out his Son, born to a woman, born under the law.” What interests him is the reason. The Galatians had begun to treat God as an employer, anxiously keeping rules and special dates in order to secure their position. Paul wants them to see that the Son came into our family so that we could be brought into his.

    There are two sendings here. God sent his Son to make the adoption a fact. Then, knowing that an adopted child can take a long time to feel at home, he “sent out the Spirit of his Son into your hearts.” The Spirit teaches us to say “Abba, Father!” as Jesus did. And at the end Paul stops addressing the group and speaks as if to one person. You are a child, and an heir. In that world sons inherited, and he has just said that women and men share this standing alike.

    The end of December invites a kind of performance review, and few of us come out of it well. Servants are assessed on the year’s results. A child is asked how the year was, by someone who wants to know, and is expected at dinner either way.
  actionStep: >-
    Call God “Father” and tell him about the best and the hardest parts of your year, without giving yourself a grade.
  promptId: journey-14

- date: 12-31
  title: He Goes Before You
  passageRef: Deuteronomy 31:7-8
  passageText: "Moses called to Joshua, and said to him in the sight of all Israel, “Be strong and courageous, for you shall go with this people into the land which Yahweh has sworn to their fathers to give them; and you shall cause them to inherit it. Yahweh himself is who goes before you. He will be with you. He will not fail you nor forsake you. Don’t be afraid. Don’t be discouraged.”"
  reflection: |
    Joshua can hardly remember life without Moses. He has been his assistant since youth, and now the old man is saying goodbye, with the river still to cross and everything beyond it unknown. In front of the whole nation, Moses calls him forward. After forty years of shared work, what he has to say fits into a few sentences, and most of them are about God.

    “Yahweh himself is who goes before you. He will be with you.” God will be in both places, out ahead in the country that Joshua has not reached, and beside him on the way there. Moses makes no prediction that it will be easy; he would hardly mention fear and discouragement if he did not expect them to come calling. But he speaks as someone who has tested this through a whole wilderness: “He will not fail you nor forsake you.”

    Tonight you stand at the edge of a year that you cannot see into. It will probably hold some things you are hoping for and some you would never choose. You will not arrive at a single one of its days before God does. Thank him for the road behind you, and go to sleep in peace.
  actionStep: >-
    Stand in a doorway. Look back and thank God for one gift of this year, then step through and say, “You go before me, and you go with me.”
  promptId: journey-30
