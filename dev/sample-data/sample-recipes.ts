import type { ImportedRecipe } from '@domain/import/imported-recipe';

/** The base name of a JPEG file in ./pictures. */
export type PictureName =
  | 'blueberry-pie'
  | 'buttermilk-pancakes'
  | 'chickpea-curry'
  | 'chocolate-chip-cookies'
  | 'greek-salad'
  | 'lemon-rice'
  | 'margherita-pizza'
  | 'miso-ramen'
  | 'pumpkin-soup'
  | 'recipe-card'
  | 'rosti-with-fried-egg'
  | 'salmon-with-asparagus'
  | 'shakshuka'
  | 'shakshuka-close-up'
  | 'shakshuka-plated'
  | 'tomato-basil-spaghetti';

export interface SampleRecipe extends ImportedRecipe {
  tagNames: string[];
  pictureNames: PictureName[];
}

export const SAMPLE_RECIPES: SampleRecipe[] = [
  {
    title: 'Shakshuka',
    servings: 4,
    ingredients: [
      '2 tbsp olive oil',
      '1 onion, finely chopped',
      '1 red bell pepper, sliced',
      '2-3 cloves garlic',
      '1 1/2 tsp ground cumin',
      '2 tsp smoked paprika',
      '28 oz canned tomatoes',
      'a pinch of salt',
      '5 eggs',
      '½ cup crumbled feta',
      'chopped parsley, to serve',
    ],
    steps: [
      'Warm the oil in a wide skillet and soften the onion and pepper for 8 minutes.',
      'Stir in the crushed garlic and spices, then the tomatoes and salt. Simmer for 10 minutes.',
      'Crack the eggs into hollows in the sauce. Cover and cook until the whites set, about 6 minutes.',
      'Scatter with feta and parsley, and bring the pan to the table.',
    ],
    notes: 'The sauce can be made the night before. Buy more bread than you think you need.',
    sourceUrl: null,
    tagNames: ['breakfast', 'quick', 'one pan'],
    pictureNames: ['shakshuka', 'shakshuka-close-up', 'shakshuka-plated'],
  },
  {
    title: 'Tomato Basil Spaghetti',
    servings: 4,
    ingredients: [
      '400 g spaghetti',
      '4 tbsp olive oil',
      '3 cloves garlic, sliced',
      '600 g cherry tomatoes',
      '½ tsp salt',
      '1 bunch basil',
      '40 g parmesan, grated',
    ],
    steps: [
      'Sizzle the garlic in the oil, add the tomatoes and salt, and cook for 12 minutes until they burst.',
      'Boil the spaghetti for a minute less than the packet says. Keep a mug of the water.',
      'Toss the pasta in the sauce with a splash of the water. Finish with basil and parmesan.',
    ],
    notes: '',
    sourceUrl: 'https://example.com/recipes/tomato-basil-spaghetti',
    tagNames: ['italian', 'pasta', 'weeknight'],
    pictureNames: ['tomato-basil-spaghetti'],
  },
  {
    title: 'Buttermilk Pancakes',
    servings: 4,
    ingredients: [
      '2 cups all-purpose flour',
      '2 tbsp sugar',
      '2 tsp baking powder',
      '1/2 tsp baking soda',
      '1 3/4 cups buttermilk',
      '2 eggs',
      '3 tbsp melted butter',
      'berries and maple syrup, to serve',
    ],
    steps: [
      'Whisk the flour, sugar, baking powder and soda together.',
      'Fold in the buttermilk, beaten eggs and butter. Rest for 10 minutes.',
      'Cook ladlefuls in a buttered pan over medium heat. Flip when bubbles open, and cook a minute more.',
    ],
    notes: 'Leave the lumps in the batter.',
    sourceUrl: null,
    tagNames: ['breakfast', 'weekend'],
    pictureNames: ['buttermilk-pancakes'],
  },
  {
    title: 'Margherita Pizza',
    servings: 2,
    ingredients: [
      'For the dough:',
      '300 g bread flour',
      '200 ml warm water',
      '1 tsp instant yeast',
      '1 tsp salt',
      'For the topping:',
      '200 g crushed tomatoes',
      '200 g mozzarella, drained',
      '10-12 basil leaves',
    ],
    steps: [
      'Knead the dough for 10 minutes, then cover and let it rise for 2 hours.',
      'Heat the oven to 250°C with a heavy tray inside.',
      'Stretch the dough into two rounds and top with tomatoes and torn mozzarella.',
      'Bake each on the hot tray for 8 minutes, then add the basil.',
    ],
    notes: '',
    sourceUrl: null,
    tagNames: ['italian', 'baking', 'weekend'],
    pictureNames: ['margherita-pizza'],
  },
  {
    title: 'Chickpea Curry',
    servings: 4,
    ingredients: [
      '2 tbsp vegetable oil',
      '1 onion, chopped',
      '1 tbsp grated ginger',
      '2 tbsp curry powder',
      '14 oz canned tomatoes',
      '1 cup coconut milk',
      '3 cups cooked chickpeas',
      '¾ tsp salt',
      'rice and cilantro, to serve',
    ],
    steps: [
      'Fry the onion in the oil until golden, then stir in the ginger and curry powder.',
      'Add the tomatoes, coconut milk, chickpeas and salt. Simmer for 20 minutes.',
      'Spoon over rice and top with cilantro.',
    ],
    notes: 'Even better the next day.',
    sourceUrl: null,
    tagNames: ['weeknight', 'one pan'],
    pictureNames: ['chickpea-curry'],
  },
  {
    title: 'Greek Salad',
    servings: 2,
    ingredients: [
      '3 ripe tomatoes',
      '½ cucumber',
      '½ red onion',
      '⅓ cup Kalamata olives',
      '3 tbsp olive oil',
      '1 tbsp red wine vinegar',
      '150 g feta',
      '1 tsp dried oregano',
    ],
    steps: [
      'Cut the tomatoes into chunks and slice the cucumber and onion.',
      'Toss with the olives, oil and vinegar.',
      'Top with the feta and oregano.',
    ],
    notes: '',
    sourceUrl: null,
    tagNames: ['salad', 'quick', 'summer'],
    pictureNames: ['greek-salad'],
  },
  {
    title: 'Miso Ramen',
    servings: 2,
    ingredients: [
      'For the broth:',
      '2 tsp sesame oil',
      '100 g shiitake mushrooms',
      '1 tbsp grated ginger',
      '800 ml chicken stock',
      '3 tbsp white miso',
      'For the bowls:',
      '2 eggs',
      '200 g ramen noodles',
      '½ cup corn',
      '2 scallions, sliced',
    ],
    steps: [
      'Boil the eggs for 7 minutes, then cool, peel and halve them.',
      'Brown the mushrooms and ginger in the oil. Add the stock and corn and simmer for 10 minutes.',
      'Whisk in the miso off the heat.',
      'Cook the noodles, ladle the broth over them and top with the eggs and scallions.',
    ],
    notes: '',
    sourceUrl: null,
    tagNames: ['soup', 'weeknight'],
    pictureNames: ['miso-ramen'],
  },
  {
    title: 'Blueberry Pie',
    servings: 8,
    ingredients: [
      'For the crust:',
      '2 1/2 cups all-purpose flour',
      '1 tsp salt',
      '8 oz cold butter, cubed',
      '6-8 tbsp ice water',
      'For the filling:',
      '2 lb blueberries',
      '3/4 cup sugar',
      '1/4 cup cornstarch',
      '1 tbsp lemon juice',
    ],
    steps: [
      'Rub the butter into the flour and salt, bind with the water and chill for an hour.',
      'Line a pie dish with half the dough. Toss the filling together and pile it in.',
      'Cut the rest into strips, weave a lattice and crimp the edge.',
      'Bake at 400°F for 20 minutes, then at 350°F for 40 minutes until the middle bubbles.',
    ],
    notes: "Grandma's rule: let it cool for four hours before anyone cuts it.",
    sourceUrl: null,
    tagNames: ['dessert', 'baking', 'summer', 'weekend'],
    pictureNames: ['blueberry-pie'],
  },
  {
    title: 'Rösti with Fried Egg',
    servings: 2,
    ingredients: [
      '500 g waxy potatoes',
      '¾ tsp salt',
      '40 g butter',
      '2 eggs',
      '1 tbsp chopped chives',
      'black pepper, to taste',
    ],
    steps: [
      'Grate the potatoes, wring them out in a towel and toss with the salt.',
      'Press into a pan of foaming butter and fry over medium heat for 12 minutes on each side.',
      'Slide onto a plate. Fry the eggs and serve them on top with chives and pepper.',
    ],
    notes: '',
    sourceUrl: null,
    tagNames: ['breakfast', 'one pan'],
    pictureNames: ['rosti-with-fried-egg'],
  },
  {
    title: 'Pumpkin Soup',
    servings: 6,
    ingredients: [
      '1.2 kg pumpkin, peeled and cubed',
      '1 onion, quartered',
      '3 tbsp olive oil',
      '1 l vegetable stock',
      '120 ml cream',
      'a pinch of nutmeg',
      '3 tbsp pumpkin seeds',
    ],
    steps: [
      'Roast the pumpkin and onion in the oil at 200°C for 35 minutes.',
      'Simmer in the stock for 10 minutes, then blend with the nutmeg and most of the cream.',
      'Season, swirl in the remaining cream and scatter with the seeds.',
    ],
    notes: '',
    sourceUrl: 'https://example.com/recipes/pumpkin-soup',
    tagNames: ['soup', 'autumn'],
    pictureNames: ['pumpkin-soup'],
  },
  {
    title: 'Chocolate Chip Cookies',
    servings: null,
    ingredients: [
      '1/2 cup soft butter',
      '3/4 cup brown sugar',
      '1 egg',
      '1 tsp vanilla extract',
      '1¼ cups all-purpose flour',
      '1/2 tsp baking soda',
      '6 oz dark chocolate, chopped',
      'flaky salt, for the tops',
    ],
    steps: [
      'Beat the butter and sugar until fluffy, then beat in the egg and vanilla.',
      'Fold in the flour, soda and chocolate. Chill for 30 minutes.',
      'Bake spoonfuls, well apart, at 350°F for 11 minutes. Sprinkle with salt.',
    ],
    notes: 'Take them out while the middles still look soft.',
    sourceUrl: null,
    tagNames: ['dessert', 'baking'],
    pictureNames: ['chocolate-chip-cookies'],
  },
  {
    title: 'Salmon with Asparagus',
    servings: 2,
    ingredients: [
      '12 oz asparagus, trimmed',
      '2 salmon fillets',
      '1 1/2 tbsp olive oil',
      '2 tsp honey',
      '1 lemon, sliced',
      'salt and pepper, to taste',
    ],
    steps: [
      'Heat the oven to 425°F.',
      'Lay the asparagus and salmon on a tray, coat with the oil and season.',
      'Brush the salmon with honey, tuck in the lemon and roast for 12 minutes until the fish flakes.',
    ],
    notes: '',
    sourceUrl: null,
    tagNames: ['quick', 'weeknight', 'one pan'],
    pictureNames: ['salmon-with-asparagus'],
  },
];
