<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>About Us</title>
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "AboutPage",
        "name": "About Us"
      }
    </script>
  </head>
  <body>
    <h1>About Us</h1>
    <p>We cook on weeknights and write it down at the weekend.</p>
  </body>
</html>
