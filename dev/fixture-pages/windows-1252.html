<!doctype html>
<html lang="fr">
  <head>
    <meta charset="windows-1252" />
    <title>Crème brûlée</title>
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": "Crème brûlée",
        "recipeYield": "4 personnes",
        "recipeIngredient": [
          "4 jaunes d’œufs",
          "½ l de crème"
        ],
        "recipeInstructions": [
          "Cuire à 150 °C – environ 40 minutes."
        ]
      }
    </script>
  </head>
  <body>
    <h1>Crème brûlée</h1>
  </body>
</html>
