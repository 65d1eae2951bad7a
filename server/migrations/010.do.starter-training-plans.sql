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
