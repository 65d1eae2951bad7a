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
