import bakery from './bakery.json';
import bubbleTea from './bubbleTea.json';
import cafe from './cafe.json';
import grocery from './grocery.json';
import restaurant from './restaurant.json';
import salon from './salon.json';

export const es = { bakery, bubbleTea, cafe, grocery, restaurant, salon };
