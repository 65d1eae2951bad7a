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
