<!doctype html>
<html lang="ja">
  <head>
    <title>親子丼</title>
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": "親子丼",
        "recipeYield": "2人分",
        "recipeIngredient": [
          "鶏もも肉 200g",
          "卵 3個"
        ],
        "recipeInstructions": [
          "鶏肉を煮て、卵でとじる。"
        ]
      }
    </script>
  </head>
  <body>
    <h1>親子丼</h1>
  </body>
</html>
