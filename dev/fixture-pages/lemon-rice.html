<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Lemon Rice | The Weeknight Pot</title>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": "Lemon Rice",
        "image": "/images/lemon-rice.jpg",
        "recipeYield": [
          "4",
          "4 servings"
        ],
        "keywords": "easy, weeknight",
        "suitableForDiet": "https://schema.org/VeganDiet",
        "nutrition": {
          "@type": "NutritionInformation",
          "calories": "450 calories"
        },
        "recipeIngredient": [
          "2 cups basmati rice",
          "3 cups water",
          "2 tbsp vegetable oil",
          "1 tsp black mustard seeds",
          "¼ cup cashews",
          "½ tsp ground turmeric",
          "12 curry leaves",
          "2 lemons",
          "a pinch salt"
        ],
        "recipeInstructions": [
          {
            "@type": "HowToStep",
            "text": "Rinse the rice until the water runs clear. Simmer it in the water, covered, for 12 minutes, then spread it out to cool."
          },
          {
            "@type": "HowToStep",
            "text": "Heat the oil in a wide pan. Add the mustard seeds and wait until they pop."
          },
          {
            "@type": "HowToStep",
            "text": "Add the cashews, turmeric and curry leaves, and stir until the cashews are golden."
          },
          {
            "@type": "HowToStep",
            "text": "Fold in the rice. Off the heat, squeeze in the lemons, season with salt and serve warm."
          }
        ]
      }
    </script>
    <style>
      body { max-width: 40rem; margin: 0 auto; padding: 1.5rem; font: 1.1rem/1.6 Georgia, serif; color: #2b2618; background: #fffdf4; }
      header { font: 600 0.8rem system-ui; letter-spacing: 0.15em; text-transform: uppercase; color: #7a5c00; }
      h1 { margin: 0.5rem 0 0; font-size: 2.6rem; line-height: 1.1; }
      h2 { border-bottom: 2px solid #f2cf45; }
      img { width: 100%; border-radius: 0.75rem; }
      li { margin-bottom: 0.4rem; }
    </style>
  </head>
  <body>
    <header>The Weeknight Pot</header>
    <h1>Lemon Rice</h1>
    <p>Bright, nutty and on the table in half an hour. Serves 4.</p>
    <img src="/images/lemon-rice.jpg" alt="A bowl of yellow rice with lemon" />
    <h2>Ingredients</h2>
    <ul>
      <li>2 cups basmati rice</li>
      <li>3 cups water</li>
      <li>2 tbsp vegetable oil</li>
      <li>1 tsp black mustard seeds</li>
      <li>¼ cup cashews</li>
      <li>½ tsp ground turmeric</li>
      <li>12 curry leaves</li>
      <li>2 lemons</li>
      <li>a pinch salt</li>
    </ul>
    <h2>Method</h2>
    <ol>
      <li>Rinse the rice until the water runs clear. Simmer it in the water, covered, for 12 minutes, then spread it out to cool.</li>
      <li>Heat the oil in a wide pan. Add the mustard seeds and wait until they pop.</li>
      <li>Add the cashews, turmeric and curry leaves, and stir until the cashews are golden.</li>
      <li>Fold in the rice. Off the heat, squeeze in the lemons, season with salt and serve warm.</li>
    </ol>
  </body>
</html>
