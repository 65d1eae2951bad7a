-- Staff write guides by hand. docs/guides.md shows how a body of each kind is laid out.
CREATE TABLE guides (
  id VARCHAR(60) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  kind ENUM('workout', 'mealPlan', 'trainingPlan') NOT NULL,
  -- A meal plan has neither an activity type nor a level.
  activity_type ENUM('run', 'walk', 'ride'),
  level ENUM('beginner', 'intermediate', 'advanced'),
  sort_order INT NOT NULL DEFAULT 1000,
  title VARCHAR(60) NOT NULL,
  summary VARCHAR(400) NOT NULL,
  body TEXT NOT NULL,
  published BOOLEAN NOT NULL DEFAULT TRUE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

-- Workouts
INSERT INTO guides (id, kind, activity_type, level, sort_order, title, summary, body) VALUES
('walk-run-1', 'workout', 'run', 'beginner', 10, 'First walk-run',
'Seven runs of one minute, with a two-minute walk between them. Go slower than you think you should: a jog that is barely faster than your walk is just right.', '
5 min: Warm up with a brisk walk
Repeat 6
  1 min: Run gently
  2 min: Walk and catch your breath
1 min: Last run. Keep it gentle
5 min: Cool down with an easy walk
'),

('walk-run-2', 'workout', 'run', 'beginner', 20, 'Walk-run: two minutes',
'Five runs of two minutes, with a two-minute walk between them. Take short, light steps, and slow down if you could not say a sentence.', '
5 min: Warm up with a brisk walk
Repeat 4
  2 min: Run gently
  2 min: Walk and catch your breath
2 min: Last run. Keep it gentle
5 min: Cool down with an easy walk
'),

('walk-run-3', 'workout', 'run', 'beginner', 30, 'Walk-run: three minutes',
'Four runs of three minutes, with a two-minute walk between them. Aim to run the last at the same pace as the first.', '
5 min: Warm up with a brisk walk
Repeat 3
  3 min: Run gently
  2 min: Walk and catch your breath
3 min: Last run. Keep it gentle
5 min: Cool down with an easy walk
'),

('walk-run-5', 'workout', 'run', 'beginner', 40, 'Walk-run: five minutes',
'Three runs of five minutes, with a two-minute walk between them. The first minutes often feel the hardest, so start gently and let your breathing settle.', '
5 min: Warm up with a brisk walk
Repeat 2
  5 min: Run gently
  2 min: Walk and catch your breath
5 min: Last run. Keep it gentle
5 min: Cool down with an easy walk
'),

('walk-run-6', 'workout', 'run', 'beginner', 50, 'Walk-run: six minutes',
'Three runs of six minutes, and the walks shrink to one minute. Keep your shoulders low and your hands loose.', '
5 min: Warm up with a brisk walk
Repeat 2
  6 min: Run gently
  1 min: Walk and catch your breath
6 min: Last run. Keep it gentle
5 min: Cool down with an easy walk
'),

('walk-run-10', 'workout', 'run', 'beginner', 60, 'Walk-run: ten minutes',
'Two runs of ten minutes, with a two-minute walk between them. If it gets hard, slow down before you think of stopping.', '
5 min: Warm up with a brisk walk
10 min: Run gently
2 min: Walk and catch your breath
10 min: Last run. Keep it gentle
5 min: Cool down with an easy walk
'),

('walk-run-12', 'workout', 'run', 'beginner', 70, 'Walk-run: twelve minutes',
'Two runs of twelve minutes, with one minute of walking. Once this feels steady, you are ready to run without a break.', '
5 min: Warm up with a brisk walk
12 min: Run gently
1 min: Walk and catch your breath
12 min: Last run. Keep it gentle
5 min: Cool down with an easy walk
'),

('nonstop-20', 'workout', 'run', 'beginner', 80, 'Run 20 minutes nonstop',
'Twenty minutes without a walk, at a pace where you could chat. Choose a flat route.', '
5 min: Warm up with a brisk walk
10 min: Run gently, at a chatting pace
8 min: Halfway. Keep running, nice and relaxed
2 min: Nearly there. Keep the same pace
5 min: Cool down with an easy walk
'),

('nonstop-25', 'workout', 'run', 'beginner', 90, 'Run 25 minutes nonstop',
'Twenty-five minutes at a chatting pace. Time on your feet is the aim, and speed does not matter yet.', '
5 min: Warm up with a brisk walk
12.5 min: Run gently, at a chatting pace
10.5 min: Halfway. Keep running, nice and relaxed
2 min: Nearly there. Keep the same pace
5 min: Cool down with an easy walk
'),

('nonstop-30', 'workout', 'run', 'beginner', 100, 'Run 30 minutes nonstop',
'Half an hour without a walk. Hold back in the first half, so that you finish feeling that you could do a little more.', '
5 min: Warm up with a brisk walk
15 min: Run gently, at a chatting pace
13 min: Halfway. Keep running, nice and relaxed
2 min: Nearly there. Keep the same pace
5 min: Cool down with an easy walk
'),

('5k-day', 'workout', 'run', 'beginner', 110, '5 km day',
'Start slowly, and take a short walk if you need one: it still counts. The run has no timer, so skip to the cool-down once you have your distance.', '
5 min: Warm up with a brisk walk
Open: Run your five kilometres. Start gently and enjoy it
5 min: Cool down with an easy walk
'),

('easy-30', 'workout', 'run', 'intermediate', 120, 'Easy run: 30 minutes',
'A short run that adds fitness without tiring you. Easy means that you can speak in full sentences, about 3 out of 10.', '
5 min: Start with a very gentle jog
10 min: Run easy, at a chatting pace
15 min: Halfway. Keep it easy
'),

('easy-40', 'workout', 'run', 'intermediate', 130, 'Easy run: 40 minutes',
'The everyday run. Stay at a pace where you can speak in full sentences, also on the hills.', '
5 min: Start with a very gentle jog
15 min: Run easy, at a chatting pace
20 min: Halfway. Keep it easy
'),

('easy-50', 'workout', 'run', 'intermediate', 140, 'Easy run: 50 minutes',
'A longer easy run for midweek. Keep it conversational, so that your hard days can be hard.', '
5 min: Start with a very gentle jog
20 min: Run easy, at a chatting pace
25 min: Halfway. Keep it easy
'),

('easy-60', 'workout', 'run', 'intermediate', 150, 'Easy run: 60 minutes',
'An hour of conversational running to build your base. If your legs are heavy, slow down further.', '
5 min: Start with a very gentle jog
25 min: Run easy, at a chatting pace
30 min: Halfway. Keep it easy
'),

('strides', 'workout', 'run', 'intermediate', 160, 'Easy run with strides',
'An easy run with five short pick-ups. A stride is quick and relaxed, never a sprint: build up, hold it, and ease off.', '
20 min: Run easy, at a chatting pace
Repeat 5
  20 sec: Stride out, quick and relaxed
  70 sec: Jog or walk
2.5 min: Cool down with an easy jog
'),

('shakeout', 'workout', 'run', 'intermediate', 170, 'Pre-race shakeout',
'Twenty minutes to loosen your legs a day or two before a race. Finish wanting more.', '
12 min: Jog very gently
Repeat 3
  15 sec: Stride out, light and quick
  45 sec: Walk
5 min: Cool down with an easy jog
'),

('fartlek', 'workout', 'run', 'intermediate', 180, 'One-minute pick-ups',
'A first taste of faster running: six brisk minutes, each at about 7 out of 10, with an easy jog between them.', '
10 min: Warm up with an easy jog
Repeat 5
  1 min: Pick up the pace
  2 min: Jog easy
1 min: Last one. Pick up the pace
10 min: Cool down with an easy jog
'),

('hill-repeats', 'workout', 'run', 'intermediate', 190, 'Hill repeats',
'Six short climbs for strength and form. Find a moderate slope, take short steps, drive your arms, and come down gently.', '
12 min: Warm up with an easy jog
Repeat 5
  45 sec: Run uphill, strong and tall
  2 min: Walk or jog back down
45 sec: Last climb. Run strong
10 min: Cool down with an easy jog
'),

('tempo-3x5', 'workout', 'run', 'intermediate', 200, 'Tempo: 3 × 5 minutes',
'Three blocks of five minutes at tempo. Tempo is comfortably hard, about 7 out of 10: you can say a few words, but not chat.', '
10 min: Warm up with an easy jog
Repeat 2
  5 min: Run at tempo, comfortably hard
  2 min: Jog easy
5 min: Last block at tempo. Stay smooth
10 min: Cool down with an easy jog
'),

('tempo-3x8', 'workout', 'run', 'intermediate', 210, 'Tempo: 3 × 8 minutes',
'Three blocks of eight minutes, comfortably hard. If the last is slower than the first, start more gently next time.', '
10 min: Warm up with an easy jog
Repeat 2
  8 min: Run at tempo, comfortably hard
  2 min: Jog easy
8 min: Last block at tempo. Stay smooth
10 min: Cool down with an easy jog
'),

('tempo-2x15', 'workout', 'run', 'advanced', 220, 'Tempo: 2 × 15 minutes',
'Two blocks of fifteen minutes at about the pace that you could race for an hour. Finish tired but in control.', '
10 min: Warm up with an easy jog
15 min: Run at tempo, comfortably hard
3 min: Jog easy
15 min: Last block at tempo. Stay smooth
10 min: Cool down with an easy jog
'),

('intervals-5x3', 'workout', 'run', 'advanced', 230, 'Intervals: 5 × 3 minutes',
'Five hard efforts at about your 5 km race pace, 8 out of 10. Run them evenly, and make the next day easy.', '
15 min: Warm up with an easy jog
Repeat 4
  3 min: Run hard, with quick, even steps
  2 min: Jog slowly and recover
3 min: Last one. Run hard and hold your form
10 min: Cool down with an easy jog
'),

('half-pace', 'workout', 'run', 'intermediate', 240, 'Half marathon pace: 3 × 10 minutes',
'Learn how race pace feels: purposeful, and a little easier than tempo. Wear the shoes that you will race in.', '
10 min: Warm up with an easy jog
Repeat 2
  10 min: Run at half marathon pace
  2 min: Jog easy
10 min: Last block at half marathon pace
10 min: Cool down with an easy jog
'),

('marathon-pace-20', 'workout', 'run', 'advanced', 250, 'Marathon pace: 20 minutes',
'Twenty minutes at marathon pace. It should feel steady and controlled, about 6 out of 10. Going faster misses the point.', '
10 min: Warm up with an easy jog
10 min: Settle into marathon pace
10 min: Halfway. Hold that rhythm
10 min: Cool down with an easy jog
'),

('marathon-pace-40', 'workout', 'run', 'advanced', 260, 'Marathon pace: 40 minutes',
'Forty minutes at marathon pace, to make the rhythm familiar. If you cannot speak in short sentences, your goal pace is too quick.', '
10 min: Warm up with an easy jog
20 min: Settle into marathon pace
20 min: Halfway. Hold that rhythm
10 min: Cool down with an easy jog
'),

('long-60', 'workout', 'run', 'intermediate', 270, 'Long run: 60 minutes',
'An hour at a chatting pace. The long run builds endurance by time, not by speed.', '
10 min: Start slower than feels natural
20 min: Run easy, at a chatting pace
30 min: Halfway. Relax your shoulders and keep it easy
5 min: Cool down with an easy walk
'),

('long-70', 'workout', 'run', 'intermediate', 280, 'Long run: 70 minutes',
'Seventy easy minutes. Walk the steep hills to keep the effort even.', '
10 min: Start slower than feels natural
25 min: Run easy, at a chatting pace
35 min: Halfway. Relax your shoulders and keep it easy
5 min: Cool down with an easy walk
'),

('long-80', 'workout', 'run', 'intermediate', 290, 'Long run: 80 minutes',
'Eighty easy minutes. Eat something light an hour or two before, and carry water on a warm day.', '
10 min: Start slower than feels natural
30 min: Run easy, at a chatting pace
40 min: Halfway. Relax your shoulders and keep it easy
5 min: Cool down with an easy walk
'),

('long-90', 'workout', 'run', 'intermediate', 300, 'Long run: 90 minutes',
'From this length on, carry a drink and a gel or a snack, and practise taking them on the move.', '
10 min: Start slower than feels natural
20 min: Run easy, at a chatting pace
30 min: Have a drink and some fuel, and keep running easy
30 min: Last stretch. Have a drink and stay easy
5 min: Cool down with an easy walk
'),

('long-100', 'workout', 'run', 'intermediate', 310, 'Long run: 1 hour 40',
'Keep it conversational from start to finish, and take fuel before you feel that you need it.', '
10 min: Start slower than feels natural
20 min: Run easy, at a chatting pace
30 min: Have a drink and some fuel, and keep running easy
40 min: Last stretch. Have a drink and stay easy
5 min: Cool down with an easy walk
'),

('long-110', 'workout', 'run', 'intermediate', 320, 'Long run: 1 hour 50',
'Easy all the way. Try the breakfast that you plan to eat on race day.', '
10 min: Start slower than feels natural
20 min: Run easy, at a chatting pace
30 min: Have a drink and some fuel, and keep running easy
30 min: Drink and fuel again. Relax your shoulders
20 min: Last stretch. Have a drink and stay easy
5 min: Cool down with an easy walk
'),

('long-120', 'workout', 'run', 'intermediate', 330, 'Long run: 2 hours',
'Two easy hours. A minute of walking while you drink costs you nothing.', '
10 min: Start slower than feels natural
20 min: Run easy, at a chatting pace
30 min: Have a drink and some fuel, and keep running easy
30 min: Drink and fuel again. Relax your shoulders
30 min: Last stretch. Have a drink and stay easy
5 min: Cool down with an easy walk
'),

('long-135', 'workout', 'run', 'advanced', 340, 'Long run: 2 hours 15',
'Start well fed, and aim for 30 to 60 grams of carbohydrate an hour. Drink to your thirst.', '
10 min: Start slower than feels natural
20 min: Run easy, at a chatting pace
30 min: Have a drink and some fuel, and keep running easy
30 min: Drink and fuel again. Relax your shoulders
30 min: Time for fuel. Keep your steps short and light
15 min: Last stretch. Have a drink and stay easy
5 min: Cool down with an easy walk
'),

('long-150', 'workout', 'run', 'advanced', 350, 'Long run: 2 hours 30',
'Run the first hour so gently that it feels too slow. Eat a proper meal soon afterwards.', '
10 min: Start slower than feels natural
20 min: Run easy, at a chatting pace
30 min: Have a drink and some fuel, and keep running easy
30 min: Drink and fuel again. Relax your shoulders
30 min: Time for fuel. Keep your steps short and light
30 min: Last stretch. Have a drink and stay easy
5 min: Cool down with an easy walk
'),

('long-165', 'workout', 'run', 'advanced', 360, 'Long run: 2 hours 45',
'Wear your race kit and use your race fuel, so that nothing is new on the day. Rest tomorrow.', '
10 min: Start slower than feels natural
20 min: Run easy, at a chatting pace
30 min: Have a drink and some fuel, and keep running easy
30 min: Drink and fuel again. Relax your shoulders
30 min: Time for fuel. Keep your steps short and light
30 min: Drink and fuel again. Run tall
15 min: Last stretch. Have a drink and stay easy
5 min: Cool down with an easy walk
'),

('long-180', 'workout', 'run', 'advanced', 370, 'Long run: 3 hours',
'The longest run that you need, whatever distance it comes to. Tired legs are normal; stop for any pain that is sharp or changes your stride.', '
10 min: Start slower than feels natural
20 min: Run easy, at a chatting pace
30 min: Have a drink and some fuel, and keep running easy
30 min: Drink and fuel again. Relax your shoulders
30 min: Time for fuel. Keep your steps short and light
30 min: Drink and fuel again. Run tall
30 min: Last stretch. Have a drink and stay easy
5 min: Cool down with an easy walk
'),

('long-marathon-finish', 'workout', 'run', 'advanced', 380, 'Long run with a marathon-pace finish',
'Two hours, with thirty minutes at marathon pace on tired legs. It is the best rehearsal of the race, so fuel as you will on the day.', '
30 min: Run easy, at a chatting pace
30 min: Have a drink and some fuel, and keep running easy
20 min: Drink and fuel again. Relax your shoulders
30 min: Move up to marathon pace, and hold it steady
10 min: Cool down with an easy jog
'),

('half-marathon-day', 'workout', 'run', 'intermediate', 390, 'Half marathon day',
'Jog for a few minutes before you press Start. Run the first 3 km a touch slower than your goal, fuel as you practised, and push only in the last 5 km. Take an easy week afterwards.', '
Open: Run your half marathon. Start calm and finish strong
'),

('marathon-day', 'workout', 'run', 'advanced', 400, 'Marathon day',
'Try nothing new today. Let the first 5 km be your warm-up, take fuel every half hour from the start, and stay patient until 32 km. Give yourself two or three easy weeks afterwards.', '
Open: Run your marathon. Start slowly, fuel early, and trust your training
'),

('first-brisk-walk', 'workout', 'walk', 'beginner', 410, 'First brisk walk',
'Twenty minutes, half of them brisk. Brisk means that you breathe faster and can talk, but could not sing.', '
5 min: Warm up with an easy stroll
10 min: Walk briskly, and let your arms swing
5 min: Cool down with an easy stroll
'),

('interval-walk', 'workout', 'walk', 'beginner', 420, 'Interval walk',
'Five fast stretches of three minutes, with easy walking between them. To go faster, take quicker steps rather than longer ones.', '
5 min: Warm up with an easy stroll
Repeat 4
  3 min: Walk fast
  3 min: Walk easy
3 min: Last one. Walk fast
5 min: Cool down with an easy stroll
'),

('hill-walk', 'workout', 'walk', 'intermediate', 430, 'Hill walk',
'Five climbs for your legs and lungs, with none of the impact of running. A long flight of steps works too.', '
10 min: Warm up with an easy walk
Repeat 4
  2 min: Walk uphill with purpose
  2.5 min: Walk gently back down
2 min: Last climb. Keep your chest up
5 min: Cool down with an easy stroll
'),

('long-walk', 'workout', 'walk', 'intermediate', 440, 'Long walk: 75 minutes',
'A steady walk to build stamina. Take water, and turn for home at the halfway call.', '
5 min: Warm up with an easy stroll
32.5 min: Walk at a steady, purposeful pace
32.5 min: Halfway. Have a drink and keep it steady
5 min: Cool down with an easy stroll
'),

('easy-spin', 'workout', 'ride', 'beginner', 450, 'Easy spin',
'Half an hour in a light gear on a flat, quiet route. A good first ride, and a gentle recovery day for runners.', '
5 min: Warm up in a light gear
10 min: Ride easy, with smooth, quick pedalling
10 min: Halfway. Relax your grip and keep it easy
5 min: Cool down with easy pedalling
'),

('endurance-ride', 'workout', 'ride', 'intermediate', 460, 'Endurance ride: 90 minutes',
'A steady ride at a chatting effort. Change down early on climbs, and take a bottle and a snack.', '
10 min: Warm up in a light gear
35 min: Ride steadily, at a chatting effort
35 min: Halfway. Eat, drink, and keep it steady
10 min: Cool down with easy pedalling
'),

('tempo-ride', 'workout', 'ride', 'intermediate', 470, 'Tempo ride: 3 × 10 minutes',
'Three firm blocks at about 7 out of 10. Choose a road with few junctions, and always put the traffic before the timer.', '
15 min: Warm up in a light gear
Repeat 2
  10 min: Ride at tempo, firm and even
  5 min: Pedal easy
10 min: Last block at tempo
10 min: Cool down with easy pedalling
'),

('climbing-ride', 'workout', 'ride', 'advanced', 480, 'Climbing repeats',
'Five hard climbs of four minutes. Stay seated in a gear that you can turn smoothly, and descend with care.', '
15 min: Warm up in a light gear
Repeat 4
  4 min: Climb hard, seated and smooth
  4 min: Roll down with care, and recover
4 min: Last climb. Finish strong
10 min: Cool down with easy pedalling
');

-- Training plans
INSERT INTO guides (id, kind, activity_type, level, sort_order, title, summary, body) VALUES
('first-5k', 'trainingPlan', 'run', 'beginner', 490, 'First 5 km',
'Ten weeks from walking to running 5 km, for anyone who can walk for half an hour. Run three times a week with a rest day between runs, and repeat any week that felt hard. Stop if something hurts, and ask a doctor first if you have a health condition.', '
Week 1: Build the habit. Getting out three times is the whole job.
  walk-run-1
  walk-run-1
  walk-run-1
Week 2: Find a pace that is slow enough to talk at.
  walk-run-2
  walk-run-2
  walk-run-2
Week 3: Each run is now longer than the walk after it.
  walk-run-3
  walk-run-3
  walk-run-3
Week 4: Five minutes at a time. Start each one gently.
  walk-run-3
  walk-run-5
  walk-run-5
Week 5: The walks get shorter.
  walk-run-5
  walk-run-6
  walk-run-6
Week 6: Your first ten minutes without a break.
  walk-run-6
  walk-run-10
  walk-run-10
Week 7: Only one short walk is left.
  walk-run-10
  walk-run-12
  walk-run-12
Week 8: Leave the walk out. You already run this much.
  walk-run-12
  nonstop-20
  nonstop-25
Week 9: Build to half an hour.
  nonstop-25
  nonstop-25
  nonstop-30
Week 10: Two runs, two days of rest, and then your 5 km.
  nonstop-30
  nonstop-20
  5k-day
'),

('half-marathon', 'trainingPlan', 'run', 'intermediate', 500, 'Half marathon',
'Twelve weeks to 21.1 km, for runners who already run about two and a half hours a week and are comfortable for 50 minutes. Run four times a week, most of it easy, and rest the day after the long run. If you miss a run, let it go rather than squeeze it in.', '
Week 1: Settle into four runs a week, all of them easy.
  easy-30
  strides
  easy-30
  long-60
Week 2: A first taste of faster running.
  easy-30
  fartlek
  easy-30
  long-70
Week 3: Hills for strength.
  easy-30
  hill-repeats
  easy-30
  long-80
Week 4: A lighter week. This is when the training sinks in.
  easy-30
  strides
  easy-30
  long-60
Week 5: Meet tempo running, and start to fuel on the long run.
  easy-30
  tempo-3x5
  easy-30
  long-90
Week 6: Keep the easy days truly easy.
  easy-40
  hill-repeats
  easy-30
  long-100
Week 7: Longer blocks at tempo.
  easy-40
  tempo-3x8
  easy-30
  long-110
Week 8: A lighter week. Sleep and eat well.
  easy-30
  fartlek
  easy-30
  long-80
Week 9: Learn your race pace.
  easy-40
  half-pace
  easy-30
  long-110
Week 10: The biggest week. Rehearse your kit and breakfast.
  easy-40
  half-pace
  easy-40
  long-120
Week 11: Begin to taper: less running, at the same paces.
  easy-40
  tempo-3x5
  easy-30
  long-70
Week 12: Race week. Feeling restless is a good sign.
  easy-30
  strides
  shakeout
  half-marathon-day
'),

('marathon', 'trainingPlan', 'run', 'advanced', 510, 'Marathon',
'Eighteen weeks to 42.2 km, for runners who have finished a half marathon and run at least three hours a week. Run four or five times a week, with every fourth week lighter and a three-week taper. Rest the day after the long run, and never run through pain that changes your stride.', '
Week 1: Set your routine, with everything easy.
  easy-40
  strides
  easy-40
  long-80
Week 2: Wake your legs up, and start to fuel on the long run.
  easy-40
  fartlek
  easy-40
  long-90
Week 3: Hills for strength.
  easy-50
  hill-repeats
  easy-40
  long-100
Week 4: A lighter week. This is when the training sinks in.
  easy-40
  strides
  easy-40
  long-70
Week 5: Tempo running begins.
  easy-50
  tempo-3x5
  easy-40
  long-110
Week 6: Your first two-hour run of the plan.
  easy-50
  tempo-3x8
  easy-40
  long-120
Week 7: A fifth run joins the week. Keep it short and slow.
  easy-40
  marathon-pace-20
  easy-40
  easy-30
  long-135
Week 8: A lighter week. Check your shoes for wear.
  easy-40
  fartlek
  easy-40
  long-90
Week 9: The long run matters most from here on.
  easy-40
  tempo-3x8
  easy-40
  easy-30
  long-150
Week 10: Practise marathon pace on tired legs.
  easy-60
  intervals-5x3
  easy-50
  easy-30
  long-marathon-finish
Week 11: Eat enough for the work that you are doing.
  easy-50
  tempo-2x15
  easy-40
  easy-30
  long-165
Week 12: A lighter week before the peak.
  easy-50
  strides
  easy-40
  long-110
Week 13: Your first three-hour run.
  easy-50
  marathon-pace-40
  easy-40
  easy-30
  long-180
Week 14: A shorter long run, to confirm your goal pace.
  easy-60
  tempo-2x15
  easy-50
  easy-30
  long-marathon-finish
Week 15: The peak. Rehearse your kit, breakfast and fuel.
  easy-60
  marathon-pace-40
  easy-40
  easy-30
  long-180
Week 16: The taper begins. The hard work is done.
  easy-50
  tempo-3x8
  easy-40
  easy-30
  long-120
Week 17: Less again. Heavy legs are normal in a taper.
  easy-40
  marathon-pace-20
  easy-30
  long-80
Week 18: Race week. Rest, and eat more carbohydrate in the last two days.
  easy-30
  strides
  shakeout
  marathon-day
');

-- Meal plans
INSERT INTO guides (id, kind, activity_type, level, sort_order, title, summary, body) VALUES
('everyday-meals', 'mealPlan', NULL, NULL, 520, 'Everyday energy',
'A week of simple meals for someone who is active three or four times a week, with leftovers put to use. This is general guidance, not medical or dietary advice: suit the portions to your appetite, and the foods to any allergy or condition.', '
Day 1
  Breakfast: Porridge with milk, banana and cinnamon
  Lunch: Wholegrain tuna and sweetcorn sandwich, with cherry tomatoes
  Snack: An apple and a handful of almonds
  Dinner: Tray-baked chicken, potatoes and peppers, with extra for tomorrow
Day 2
  Breakfast: Scrambled eggs and spinach on wholegrain toast
  Lunch: Leftover chicken and peppers in a wrap
  Snack: Plain yoghurt with berries
  Dinner: Beef and bean chilli with brown rice, with extra for tomorrow
Day 3
  Breakfast: Muesli with yoghurt and grated apple
  Lunch: Baked potato with leftover chilli and a green salad
  Snack: Carrot sticks and hummus
  Dinner: Baked salmon with couscous and broccoli
Day 4
  Breakfast: Wholegrain toast with peanut butter and banana
  Lunch: Lentil soup with a seeded roll
  Snack: A pear and a piece of cheese
  Dinner: Turkey and vegetable stir-fry with noodles
Day 5
  Breakfast: Overnight oats with berries
  Lunch: Chickpea, cucumber and feta salad with pitta
  Snack: Two oatcakes and an orange
  Dinner: White fish with potato wedges and peas
Day 6
  Breakfast: Mushroom and tomato omelette with toast
  Lunch: Sardines on toast with rocket and lemon
  Snack: A banana and milk smoothie
  Dinner: Homemade vegetable pizza with a bean salad
Day 7
  Breakfast: Oat pancakes with yoghurt and fruit
  Lunch: Minestrone with wholegrain bread
  Snack: A handful of walnuts and raisins
  Dinner: Roast chicken with root vegetables and greens
'),

('vegetarian-meals', 'mealPlan', NULL, NULL, 530, 'Vegetarian training week',
'A week without meat or fish, with protein at every meal. Beans, lentils and tofu come with fruit or vegetables that help you absorb their iron. This is general guidance, not medical or dietary advice: suit the portions to your appetite, and the foods to any allergy or condition.', '
Day 1
  Breakfast: Porridge with milk, pumpkin seeds and strawberries
  Lunch: Hummus, falafel and red pepper wrap
  Snack: Greek yoghurt with honey
  Dinner: Red lentil and spinach dal with rice, with extra for tomorrow
Day 2
  Breakfast: Poached eggs and tomatoes on wholegrain toast
  Lunch: Leftover dal with flatbread and cucumber
  Snack: Dried apricots and cashews
  Dinner: Tofu and broccoli stir-fry with noodles
Day 3
  Breakfast: Overnight oats with soya milk, chia seeds and kiwi
  Lunch: Egg and watercress sandwich, and an orange
  Snack: Toast with peanut butter
  Dinner: Three-bean chilli with rice, with extra for tomorrow
Day 4
  Breakfast: Fortified wholegrain cereal with milk and banana
  Lunch: Baked sweet potato with leftover chilli
  Snack: A bowl of edamame
  Dinner: Wholewheat pasta with a lentil and tomato sauce
Day 5
  Breakfast: Greek yoghurt with granola, walnuts and berries
  Lunch: Quinoa salad with chickpeas, peppers and lemon
  Snack: Oatcakes with cottage cheese
  Dinner: Black bean tacos with avocado and cabbage slaw
Day 6
  Breakfast: Bagel with almond butter and banana, and a glass of milk
  Lunch: Baked beans and a fried egg on toast
  Snack: A mango and yoghurt smoothie
  Dinner: Paneer and pea curry with rice
Day 7
  Breakfast: Scrambled tofu with mushrooms and toast
  Lunch: White bean and kale soup with a seeded roll
  Snack: An apple and a handful of almonds
  Dinner: Potato and pepper frittata with a tomato salad
'),

('endurance-meals', 'mealPlan', NULL, NULL, 540, 'Fuel for long training',
'For half marathon, marathon and long ride training. It expects a hard workout on day 3 and the long one on the morning of day 7, with more carbohydrate before each. This is general guidance, not medical or dietary advice: suit the portions to your appetite, and the foods to any allergy or condition.', '
Day 1
  Breakfast: Eggs on wholegrain toast, and an orange
  Lunch: Chicken, barley and vegetable soup with bread
  Snack: Greek yoghurt with walnuts
  Dinner: Salmon with sweet potato and green beans
Day 2
  Breakfast: Porridge with milk, raisins and honey
  Lunch: Tuna and white bean pasta salad
  Snack: A banana and a handful of almonds
  Dinner: Chicken and vegetable curry with plenty of rice
Day 3
  Breakfast: Bagel with peanut butter and banana
  Lunch: Rice bowl with egg, edamame and carrots
  After the workout: A glass of chocolate milk and a cereal bar
  Dinner: Spaghetti bolognese with a green salad
Day 4
  Breakfast: Muesli with yoghurt and berries
  Lunch: Baked potato with beans and cheese
  Snack: Hummus with pitta and peppers
  Dinner: Beef and broccoli stir-fry with noodles
Day 5
  Breakfast: Spinach omelette with toast
  Lunch: Mackerel, beetroot and couscous salad
  Snack: An apple and two oatcakes
  Dinner: Chickpea and squash stew with bulgur
Day 6
  Breakfast: Pancakes with banana and yoghurt
  Lunch: Turkey and tomato baguette, and a glass of juice
  Snack: Two slices of fruit loaf
  Dinner: A large bowl of pasta with chicken and tomato sauce
Day 7
  Two hours before: Porridge with banana and honey
  On the move: Water, and a gel or a few dates about every half hour
  Afterwards: Scrambled eggs on toast, and a fruit and milk smoothie
  Dinner: Roast chicken with potatoes and vegetables, then rice pudding
'),

('race-week-meals', 'mealPlan', NULL, NULL, 550, 'Race week',
'The week before a half marathon or marathon on day 7. Days 5 and 6 have more carbohydrate and less fibre and fat. Eat only what you have tried in training. This is general guidance, not medical or dietary advice: suit the portions to your appetite, and the foods to any allergy or condition.', '
Day 1
  Breakfast: Porridge with milk and berries
  Lunch: Chicken and avocado sandwich on wholegrain bread
  Snack: Yoghurt and a pear
  Dinner: Salmon with new potatoes and greens
Day 2
  Breakfast: Poached eggs on toast, and an orange
  Lunch: Couscous salad with chickpeas and feta
  Snack: A banana and a handful of cashews
  Dinner: Beef and vegetable stir-fry with rice
Day 3
  Breakfast: Muesli with yoghurt and banana
  Lunch: Baked potato with tuna and sweetcorn
  Snack: Toast with honey
  Dinner: Turkey meatballs with spaghetti
Day 4
  Breakfast: Porridge with raisins and maple syrup
  Lunch: Egg fried rice with peas
  Snack: A fruit smoothie
  Dinner: Baked white fish with mashed potato and carrots
Day 5
  Breakfast: Bagel with jam, a yoghurt and a glass of juice
  Lunch: Chicken noodle soup with white rolls
  Snacks: Pretzels, a banana and rice pudding
  Dinner: A large bowl of white pasta with tomato sauce and a little chicken
Day 6
  Breakfast: Pancakes with banana and syrup
  Lunch: Your main meal, a large plate of white rice with chicken
  Snacks: White toast with honey, and a sports drink
  Dinner: An early, plain bowl of pasta with a little cheese
Day 7
  Three hours before: The breakfast that you practised, such as a bagel with honey and a banana
  In the race: Your usual fuel about every half hour, and drink to your thirst
  Afterwards: A milk drink, a sandwich and something salty
  Dinner: Whatever you have been looking forward to, with some protein
');
