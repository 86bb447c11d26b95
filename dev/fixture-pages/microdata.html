<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tomato Soup</title>
  </head>
  <body>
    <article itemscope itemtype="https://schema.org/Recipe">
      <p itemprop="author" itemscope itemtype="https://schema.org/Person">By <span itemprop="name">Ada</span></p>
      <h1 itemprop="name">Tomato Soup</h1>
      <p>Serves <span itemprop="recipeYield">2</span></p>
      <ul>
        <li itemprop="recipeIngredient"><b>500 g</b> tomatoes</li>
        <li itemprop="recipeIngredient"><b>1</b> onion</li>
      </ul>
      <ol itemprop="recipeInstructions">
        <li>Soften the onion.</li>
        <li>Add the tomatoes, simmer for 20 minutes and blend.</li>
      </ol>
    </article>
  </body>
</html>
