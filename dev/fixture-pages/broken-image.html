<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Cucumber Salad</title>
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": "Cucumber Salad",
        "image": "/images/missing.jpg",
        "recipeYield": "2",
        "recipeIngredient": [
          "1 cucumber",
          "2 tbsp rice vinegar"
        ],
        "recipeInstructions": [
          "Slice the cucumber and toss it with the vinegar."
        ]
      }
    </script>
  </head>
  <body>
    <h1>Cucumber Salad</h1>
  </body>
</html>
