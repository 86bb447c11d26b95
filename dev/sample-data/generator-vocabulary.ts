// Each list is ordered from the most frequent entry to the least frequent one.

function splitList(commaSeparatedText: string): string[] {
  return commaSeparatedText.split(',').map((entry) => entry.trim());
}

export const TITLE_PREFIXES = splitList(`
  Easy, Roasted, Spicy, Creamy, Crispy, Grilled, Smoky, Baked, Herby, Sunday, Braised, Sticky, Rustic,
  Golden, Grandma's, Sautéed, Charred, Slow-Cooked, Summer, Winter, Provençal, Zoë's, Midnight`);

export const DISH_NAMES = splitList(`
  Soup, Salad, Pasta, Curry, Stew, Pie, Tacos, Risotto, Noodles, Tart, Gratin, Stir-Fry, Frittata,
  Dumplings, Pilaf, Fritters, Skewers, Crêpes, Soufflé, Ragù, Rösti, Börek, Phở, Bánh Mì, Smørrebrød,
  Пирог, Σουβλάκι, ラーメン, 炒饭, 비빔밥, बिरयानी, كبسة`);

export const MAIN_INGREDIENTS = splitList(`
  Chicken, Tomato, Potato, Mushroom, Beef, Spinach, Salmon, Lentil, Pork, Chickpea, Shrimp, Tofu, Carrot,
  Pumpkin, Broccoli, Eggplant, Lamb, Cauliflower, Zucchini, Leek, Cod, Cabbage, Asparagus, Fennel, Duck,
  Halloumi, Artichoke, Jalapeño, Gruyère, Chestnut, Celeriac, Octopus, Kohlrabi, Salsify`);

export const WEIGHED_INGREDIENTS = splitList(`
  butter, flour, rice, parmesan, canned tomatoes, cheddar, peas, bacon, feta, breadcrumbs, almonds, kale,
  green beans, walnuts, ricotta, couscous, olives, raisins, barley, pistachios, chorizo, freekeh`);

export const LIQUID_INGREDIENTS = splitList(`
  olive oil, water, milk, vegetable stock, cream, lemon juice, soy sauce, white wine, yogurt, honey,
  coconut milk, cider vinegar, crème fraîche, buttermilk, maple syrup, tahini, mirin, verjuice`);

export const SEASONINGS = splitList(`
  salt, black pepper, sugar, cumin, paprika, oregano, thyme, chili flakes, cinnamon, turmeric, coriander,
  rosemary, nutmeg, cardamom, tarragon, caraway, sumac, za'atar, fenugreek, saffron, asafoetida`);

export const COUNTED_INGREDIENTS = splitList(`
  onions, cloves garlic, eggs, carrots, lemons, scallions, shallots, bell peppers, bay leaves, limes,
  celery stalks, apples, radishes, anchovies, parsnips, figs, tomatillos, quinces`);

export const UNMEASURED_LINES = splitList(`
  a pinch of salt, pepper to taste, oil for frying, parsley to serve, a handful of basil, a little dill`);

export const TAG_NAMES = splitList(`
  quick, weeknight, dinner, lunch, italian, baking, breakfast, soup, dessert, one pan, weekend, salad,
  family, pasta, summer, winter, make ahead, spicy, freezer, mexican, indian, side, snack, french, grill,
  autumn, spring, party, japanese, thai, greek, brunch, picnic, holiday, leftovers, korean, to try,
  camping, entrée, 家常菜`);

export const STEP_VERBS = splitList('Add, Stir in, Mix in, Fold in, Toss with, Top with, Layer with');

export const STEP_ACTIONS = splitList(`
  cook over medium heat, simmer gently, bake at 350°F, cover and leave to rest, roast at 200°C, steam`);
