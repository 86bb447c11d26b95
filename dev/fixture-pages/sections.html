<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Plum Crumble</title>
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@graph": [
          {
            "@type": "WebSite",
            "name": "The Weeknight Pot"
          },
          {
            "@type": "Recipe",
            "name": "Plum Crumble",
            "recipeYield": "4–6",
            "recipeIngredient": [
              "For the fruit",
              "800 g plums",
              "2 tbsp sugar",
              "For the topping",
              "150 g flour",
              "100 g cold butter"
            ],
            "recipeInstructions": [
              {
                "@type": "HowToSection",
                "name": "Fruit",
                "itemListElement": [
                  {
                    "@type": "HowToStep",
                    "text": "Halve the plums and toss them with the sugar."
                  }
                ]
              },
              {
                "@type": "HowToSection",
                "name": "Custard",
                "itemListElement": []
              },
              {
                "@type": "HowToSection",
                "name": "Topping",
                "itemListElement": [
                  {
                    "@type": "HowToStep",
                    "text": "Rub the butter into the flour."
                  },
                  {
                    "@type": "HowToStep",
                    "text": "Scatter over the plums and bake at 190°C for 35 minutes."
                  }
                ]
              }
            ]
          }
        ]
      }
    </script>
  </head>
  <body>
    <h1>Plum Crumble</h1>
  </body>
</html>
