import blueberryPie from './pictures/blueberry-pie.jpg';
import buttermilkPancakes from './pictures/buttermilk-pancakes.jpg';
import chickpeaCurry from './pictures/chickpea-curry.jpg';
import chocolateChipCookies from './pictures/chocolate-chip-cookies.jpg';
import greekSalad from './pictures/greek-salad.jpg';
import lemonRice from './pictures/lemon-rice.jpg';
import margheritaPizza from './pictures/margherita-pizza.jpg';
import misoRamen from './pictures/miso-ramen.jpg';
import pumpkinSoup from './pictures/pumpkin-soup.jpg';
import recipeCard from './pictures/recipe-card.jpg';
import rostiWithFriedEgg from './pictures/rosti-with-fried-egg.jpg';
import salmonWithAsparagus from './pictures/salmon-with-asparagus.jpg';
import shakshuka from './pictures/shakshuka.jpg';
import shakshukaCloseUp from './pictures/shakshuka-close-up.jpg';
import shakshukaPlated from './pictures/shakshuka-plated.jpg';
import tomatoBasilSpaghetti from './pictures/tomato-basil-spaghetti.jpg';
import type { PictureName } from './sample-recipes';

/** The bundled asset of each 1200×900 picture, as an argument for `Asset.fromModule`. */
export const PICTURES: Record<PictureName, number> = {
  'blueberry-pie': blueberryPie,
  'buttermilk-pancakes': buttermilkPancakes,
  'chickpea-curry': chickpeaCurry,
  'chocolate-chip-cookies': chocolateChipCookies,
  'greek-salad': greekSalad,
  'lemon-rice': lemonRice,
  'margherita-pizza': margheritaPizza,
  'miso-ramen': misoRamen,
  'pumpkin-soup': pumpkinSoup,
  'recipe-card': recipeCard,
  'rosti-with-fried-egg': rostiWithFriedEgg,
  'salmon-with-asparagus': salmonWithAsparagus,
  shakshuka,
  'shakshuka-close-up': shakshukaCloseUp,
  'shakshuka-plated': shakshukaPlated,
  'tomato-basil-spaghetti': tomatoBasilSpaghetti,
};
