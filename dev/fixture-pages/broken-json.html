<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Flatbread</title>
    <script type="application/ld+json">
      {
        // A comment, unescaped quotes, a raw line break and trailing commas.
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": "The "No Oven" Flatbread",
        "recipeYield": "6",
        "recipeIngredient": ["250 g flour", "200 g yogurt",],
        "recipeInstructions": "Knead into a soft dough.
          Roll out and cook in a dry pan.",
      };
    </script>
  </head>
  <body>
    <h1>The "No Oven" Flatbread</h1>
  </body>
</html>
