// Ids, descriptions and figures: U.S. Department of Agriculture, Agricultural Research Service, FoodData Central
// (fdc.nal.usda.gov), public domain (CC0 1.0).
// Every row starts with: fdcId | description | kcal | protein | carbohydrate | fat, the last four per 100 g.

// Then one "label = grams" cell for each portion.
export const SR_LEGACY_TABLE = `
173904 | Cereals, oats, regular and quick, not fortified, dry | 379 | 13.15 | 67.7 | 6.52 | 1 cup = 81 | 0.33 cup = 27
171287 | Egg, whole, raw, fresh | 143 | 12.56 | 0.72 | 9.51 | 1 large = 50 | 1 extra large = 56 | 1 jumbo = 63 | 1 cup (4.86 large eggs) = 243 | 1 medium = 44 | 1 small = 38
173944 | Bananas, raw | 89 | 1.09 | 22.84 | 0.33 | 1 cup, mashed = 225 | 1 cup, sliced = 150 | 1 extra small (less than 6" long) = 81 | 1 small (6" to 6-7/8" long) = 101 | 1 medium (7" to 7-7/8" long) = 118 | 1 large (8" to 8-7/8" long) = 136
171077 | Chicken, broiler or fryers, breast, skinless, boneless, meat only, raw | 120 | 22.5 | 0 | 2.62 | 4 oz = 113 | 1 piece = 272 | 1 package = 926
171477 | Chicken, broilers or fryers, breast, meat only, cooked, roasted | 165 | 31.02 | 0 | 3.57 | 1 cup, chopped or diced = 140 | 0.5 breast, bone and skin removed = 86
169291 | Squash, summer, zucchini, includes skin, raw | 17 | 1.21 | 3.11 | 0.32 | 1 cup, chopped = 124 | 1 cup, sliced = 113 | 1 large = 323 | 1 medium = 196 | 1 slice = 9.9 | 1 small = 118
172475 | Tofu, raw, firm, prepared with calcium sulfate | 144 | 17.27 | 2.78 | 8.72 | 0.5 cup = 126 | 0.25 block = 81
`;

// Then the portions, where "typical" stands for USDA's "Quantity not specified".
export const SURVEY_TABLE = `
2705385 | Milk, whole | 61 | 3.27 | 4.63 | 3.2 | 1 cup = 244 | 1 fl oz = 30.5 | typical = 244
2705386 | Milk, reduced fat (2%) | 50 | 3.36 | 4.9 | 1.9 | 1 cup = 244 | 1 fl oz = 30.5 | typical = 244
2705388 | Milk, fat free (skim) | 34 | 3.43 | 4.92 | 0.08 | 1 cup = 244 | 1 fl oz = 30.5 | typical = 244
2705405 | Soy milk, unsweetened | 38 | 3.55 | 1.29 | 2.12 | 1 cup = 244 | 1 fl oz = 30.5 | typical = 244
2705409 | Almond milk, unsweetened | 15 | 0.55 | 0.34 | 1.22 | 1 cup = 244 | 1 fl oz = 30.5 | typical = 244
2705412 | Oat milk | 45 | 0.66 | 5.37 | 2.33 | 1 cup = 244 | 1 fl oz = 30.5 | typical = 244
2705418 | Yogurt, whole milk, plain | 78 | 3.82 | 5.57 | 4.48 | 1 4 oz container = 113 | 1 6 oz container = 170 | 1 container, NFS = 170 | 1 cup = 245 | typical = 170
2705421 | Yogurt, Greek, NS as to type of milk, plain | 67 | 10.2 | 3.6 | 1.36 | 1 5.3 oz container = 150 | 1 6 oz container = 170 | 1 container, NFS = 150 | 1 cup = 245 | typical = 150
2705424 | Yogurt, Greek, nonfat milk, plain | 59 | 10.3 | 3.64 | 0.37 | 1 5.3 oz container = 150 | 1 6 oz container = 170 | 1 container, NFS = 150 | 1 cup = 245 | typical = 150
2705630 | Ice cream, vanilla | 207 | 3.5 | 23.6 | 11 | 1 cup = 135 | 1 scoop = 120 | 1 small ice cream cup = 120 | 1 medium ice cream cup = 240 | 1 large ice cream cup = 360 | 1 individual container = 75 | typical = 135
2705709 | Cheese, Cheddar | 409 | 23.3 | 2.44 | 34 | 1 cracker-size slice = 9 | 1 slice = 21 | 1 stick = 28.35 | 1 cup, shredded = 113 | 1 cup, diced = 132 | 1 cup, melted = 244 | typical = 21
2705714 | Cheese, Feta | 273 | 19.71 | 5.58 | 19.08 | 1 wedge (1.33 oz) = 38 | 1 cup, crumbled = 150 | typical = 21
2705722 | Cheese, Mozzarella, NFS | 296 | 23.7 | 4.44 | 20.4 | 1 cracker-size slice = 9 | 1 slice = 21 | 1 stick = 28.35 | 1 cheese curd = 4 | 1 cup, shredded = 113 | 1 cup, diced = 132 | typical = 21
2705728 | Cheese, Parmesan, dry grated | 412 | 29.87 | 8.36 | 28.75 | 1 cup = 100 | 1 tablespoon = 6.2 | typical = 6.2
2705747 | Cheese, cottage, NFS | 82 | 11 | 4.31 | 2.3 | 1 cup = 210 | typical = 105
2705760 | Cream cheese, regular, plain | 343 | 5.79 | 4.56 | 33.49 | 1 cup = 240 | 1 tablespoon = 15 | 1 individual container = 28.35 | typical = 30
2705824 | Beef, steak, NFS | 229 | 27 | 0 | 12.88 | 1 piece/slice, any size = 30 | 1 thin = 120 | 1 regular = 160 | 1 thick = 240 | 1 cup = 135 | typical = 160
2705854 | Beef, ground | 261 | 25.55 | 0 | 16.82 | 1 cup = 125 | typical = 85
2705866 | Pork, chop, NS as to fat eaten | 183 | 27.5 | 0 | 7.55 | 1 thin = 90 | 1 regular = 120 | 1 thick = 180 | 1 slice, any size = 30 | 1 cup = 135 | typical = 120
2705878 | Ham | 117 | 19.04 | 1.58 | 3.87 | 1 regular/thin slice = 60 | 1 thick slice = 90 | 1 cup = 135 | typical = 60
2705887 | Pork bacon, NS as to fresh, smoked or cured, cooked | 484 | 37.41 | 1.9 | 35.8 | 1 thin slice (yield after cooking) = 5 | 1 medium slice (yield after cooking) = 8 | 1 thick slice (yield after cooking) = 12 | 1 oz, raw (yield after cooking) = 8 | 1 cup, pieces = 80 | typical = 16
2705954 | Chicken breast, NS as to cooking method, skin not eaten | 144 | 28.04 | 0 | 3.57 | 1 cup, cooked, diced = 135 | 1 breast = 120 | 1 small or thin slice = 30 | 1 medium slice = 60 | 1 large or thick slice = 85 | 1 oz, cooked = 28.35 | typical = 120
2706028 | Chicken thigh, NS as to cooking method, skin not eaten | 193 | 24.09 | 0 | 10.74 | 1 cup, cooked, diced = 135 | 1 thigh = 70 | 1 oz, cooked = 28.35 | typical = 70
2706191 | Pork sausage | 325 | 18.53 | 1.42 | 27.25 | 1 patty = 35 | 1 cocktail or miniature link = 10 | 1 breakfast size link = 20 | 1 bun-size or griller link = 75 | 1 half smoke sausage = 112 | 1 slice = 15 | typical = 60
2706215 | Turkey, prepackaged or deli, luncheon meat | 106 | 14.81 | 2.2 | 3.77 | 1 slice, NFS = 28 | 1 cup, pieces = 140 | typical = 56
2706240 | Fish, cod, NFS | 217 | 13.52 | 11.72 | 12.48 | 1 small/regular fillet = 140 | 1 large fillet = 210 | 1 steak = 210 | 1 whole fish, any size = 420 | 1 cup = 135 | typical = 140
2706285 | Fish, salmon, NFS | 274 | 25.4 | 0.01 | 18.4 | 1 small/regular fillet = 140 | 1 large fillet = 210 | 1 steak = 210 | 1 cup = 135 | typical = 140
2706311 | Fish, tuna, canned | 85 | 19 | 0.08 | 0.94 | 1 cup = 135 | 1 small can = 75 | 1 standard can = 115 | 1 large can = 255 | 1 pouch = 75 | typical = 85
2706360 | Shrimp, NFS | 146 | 15.46 | 4.9 | 6.67 | 1 tiny shrimp = 5 | 1 small/medium shrimp = 10 | 1 large/jumbo shrimp = 15 | 1 prawn = 20 | 1 cup = 135 | typical = 85
2706437 | Chicken curry | 107 | 6.48 | 6.54 | 6.48 | 1 cup = 240 | typical = 240
2706888 | Cheeseburger, NFS | 296 | 17.87 | 18.71 | 16.15 | 1 cheeseburger = 165 | typical = 165
2707154 | Egg, whole, boiled or poached | 143 | 12.4 | 0.96 | 9.96 | 1 egg = 50 | 1 cup = 135 | 1 slice = 5 | typical = 50
2707155 | Egg, whole, fried, NS as to fat | 185 | 11.58 | 0.91 | 15 | 1 egg = 55 | 1 cup = 135 | typical = 55
2707198 | Egg omelet or scrambled egg, NS as to fat | 185 | 11.58 | 0.91 | 15 | 1 egg = 55 | 1 cup = 135 | typical = 110
2707359 | Black beans, NFS | 181 | 8.23 | 22.04 | 7.01 | 1 cup = 185 | typical = 92
2707390 | Baked beans | 105 | 4.52 | 21.57 | 0.89 | 1 cup = 260 | typical = 130
2707402 | Hummus, plain | 243 | 7.35 | 14.9 | 17.1 | 1 tablespoon = 15 | 1 individual container = 70 | typical = 60
2707414 | Chickpeas, NFS | 211 | 8.23 | 25.48 | 8.91 | 1 cup = 185 | 1 pea = 2 | typical = 92
2707423 | Lentils, NFS | 166 | 8.38 | 18.71 | 6.86 | 1 cup = 185 | typical = 92
2707485 | Almonds, NFS | 598 | 20.96 | 21.01 | 52.54 | 1 nut = 1.2 | 1 cup = 141 | 1 package = 50 | 1 oz = 28.35 | typical = 28
2707493 | Cashews, NFS | 574 | 15.31 | 32.69 | 46.35 | 1 nut = 1.5 | 1 cup = 130 | 1 package = 50 | 1 oz = 28.35 | typical = 28
2707531 | Walnuts, excluding honey roasted | 730 | 14.56 | 10.91 | 69.74 | 1 nut = 2 | 1 cup = 120 | 1 package = 50 | 1 oz = 28.35 | typical = 28
2707537 | Peanut butter | 598 | 22.21 | 22.31 | 51.36 | 1 tablespoon = 16 | 1 single serving = 45 | typical = 32
2707590 | Chia seeds | 486 | 16.54 | 42.12 | 30.74 | 1 cup = 168 | typical = 9
2707591 | Bread, NS as to major flour | 267 | 9.43 | 49.2 | 3.59 | 1 small or thin/very thin slice = 24 | 1 medium or regular slice = 28 | 1 large or thick slice = 43 | typical = 28
2707592 | Bread, NS as to major flour, toasted | 293 | 10.36 | 54.07 | 3.94 | 1 small or thin/very thin slice = 22 | 1 medium or regular slice = 25 | 1 large or thick slice = 39 | typical = 25
2707598 | Bread, white | 267 | 9.43 | 49.2 | 3.59 | 1 small or thin/very thin slice = 24 | 1 medium or regular slice = 28 | 1 large or thick slice = 43 | 1 cup = 40 | typical = 28
2707599 | Bread, white, toasted | 293 | 10.36 | 54.07 | 3.94 | 1 small or thin/very thin slice = 22 | 1 medium or regular slice = 25 | 1 large or thick slice = 39 | 1 cup = 40 | typical = 25
2707678 | Croissant | 406 | 8.2 | 45.8 | 21 | 1 mini croissant = 28 | 1 small croissant = 42 | 1 medium croissant = 57 | 1 large croissant = 73 | 1 crescent roll = 28 | typical = 70
2707684 | Bagel | 264 | 10.56 | 52.38 | 1.32 | 1 miniature = 26 | 1 small = 69 | 1 regular = 105 | 1 large = 131 | 1 Bagel Thin = 46 | typical = 105
2707709 | Bread, whole wheat | 254 | 12.3 | 43.1 | 3.55 | 1 small or thin/very thin slice = 24 | 1 medium or regular slice = 36 | 1 large or thick slice = 43 | typical = 36
2707710 | Bread, whole wheat, toasted | 279 | 13.52 | 47.36 | 3.9 | 1 small or thin/very thin slice = 22 | 1 medium or regular slice = 33 | 1 large or thick slice = 39 | typical = 33
2707824 | Tortilla, flour | 306 | 8.2 | 49.38 | 7.99 | 1 small = 33 | 1 medium = 45 | 1 large = 71 | 1 extra large = 104 | typical = 56
2707909 | Cookie, chocolate chip | 492 | 5.1 | 65.36 | 24.72 | 1 mini or bite size cookie = 5 | 1 small cookie = 20 | 1 medium cookie = 30 | 1 large cookie = 45 | 1 small bar = 25 | 1 medium bar = 38 | typical = 60
2708162 | Rice cake | 392 | 7.1 | 81.1 | 4.3 | 1 cake = 3 | 1 small or medium single serving bag = 45 | 1 large single serving bag = 85 | 1 cup, NFS = 30 | typical = 18
2708219 | Popcorn, air-popped, no butter added | 385 | 12.89 | 77.47 | 4.52 | 1 cup, popped = 8 | 1 kernel = 0.2 | typical = 20
2708304 | Pancakes, plain | 282 | 7.41 | 35.32 | 12.07 | 1 miniature/bite size pancake = 10 | 1 silver dollar pancake = 20 | 1 small pancake = 20 | 1 medium pancake = 50 | 1 large pancake = 90 | 1 extra large pancake = 150 | typical = 100
2708357 | Pasta, cooked | 157 | 5.76 | 30.68 | 0.92 | 1 cup, cooked = 140 | typical = 140
2708380 | Oatmeal, NFS | 76 | 2.18 | 11.17 | 2.63 | 1 cup, cooked = 240 | typical = 240
2708400 | Quinoa, no added fat | 120 | 4.38 | 21.21 | 1.91 | 1 cup, cooked = 170 | typical = 170
2708402 | Rice, cooked, NFS | 129 | 2.67 | 27.99 | 0.28 | 1 cup, cooked = 158 | typical = 118
2708408 | Rice, white, cooked, no added fat | 129 | 2.67 | 27.99 | 0.28 | 1 cup, cooked = 158 | typical = 118
2708414 | Rice, brown, cooked, no added fat | 123 | 2.43 | 25.76 | 1.11 | 1 cup, cooked = 195 | typical = 147
2708453 | Cereal, corn flakes, plain | 365 | 6.4 | 79.52 | 1.6 | 1 cup = 30 | 1 prepackaged single serving = 30 | typical = 30
2708461 | Cereal, granola | 420 | 9.82 | 67.35 | 13.01 | 1 cup = 110 | 1 prepackaged single serving = 30 | typical = 110
2708546 | Burrito, chicken, with beans and rice, cheese | 209 | 11.1 | 26.05 | 6.45 | 1 miniature = 110 | 1 small/regular = 220 | 1 large = 330 | 1 cup = 120 | typical = 220
2708614 | Pizza, cheese, from restaurant or fast food, NS as to type of crust | 266 | 11.39 | 33.33 | 9.69 | 1 piece, NFS = 119 | 1 piece, small pizza = 80 | 1 piece, medium pizza = 86 | 1 piece, large pizza = 119 | 1 piece, extra-large pizza = 128 | 1 personal size pizza (5-7" diameter) = 175 | typical = 238
2708750 | Lasagna with meat | 139 | 7.45 | 16.17 | 4.97 | 1 piece (1/6 of 8" square, approx 2-1/2" x 4") = 206 | 1 piece (1/8 of 7" x 12", approx 3-1/2" x 3") = 232 | 1 cup = 250 | typical = 250
2708811 | Macaroni or noodles with cheese | 223 | 8.68 | 23.08 | 10.5 | 1 cup = 230 | typical = 230
2708959 | Sushi, NFS | 94 | 2.92 | 18.39 | 0.67 | 1 piece = 30 | 1 cup = 150 | typical = 180
2709149 | Soup, chicken noodle | 53 | 3.84 | 6.21 | 1.4 | 1 cup = 245 | typical = 245
2709171 | Orange, raw | 50 | 0.92 | 11.78 | 0.14 | 1 fruit = 154 | 1 section/slice = 15 | 1 cup = 180 | typical = 154
2709186 | Orange juice, 100%, NFS | 47 | 0.77 | 10.17 | 0.34 | 1 fl oz (no ice) = 31 | 1 fl oz (with ice) = 23 | 1 fl oz (NFS) = 31 | 1 fun size box (4.23 fl oz) = 131 | 1 juice box/pouch (6.75 fl oz) = 209 | typical = 248
2709212 | Raisins | 299 | 3.3 | 79.32 | 0.25 | 1 raisin = 0.5 | 1 miniature box (.5 oz) = 14 | 1 small box (1.5 oz) = 43 | 1 cup = 160 | typical = 40
2709215 | Apple, raw | 61 | 0.17 | 14.8 | 0.15 | 1 small = 165 | 1 medium = 200 | 1 large = 242 | 1 extra large = 295 | 1 slice = 25 | 1 cup = 125 | typical = 200
2709223 | Avocado, raw | 160 | 2 | 8.53 | 14.66 | 1 slice = 15 | 1 fruit = 150 | 1 cup = 150 | 1 cup, mashed or pureed = 230 | typical = 30
2709237 | Grapes, raw | 83 | 0.9 | 19.4 | 0.2 | 1 grape = 7 | 1 cup = 150 | typical = 75
2709242 | Mango, raw | 60 | 0.82 | 14.98 | 0.38 | 1 slice/chunk = 25 | 1 mango = 210 | 1 cup = 165 | typical = 83
2709254 | Pear, raw | 59 | 0.37 | 15.18 | 0.15 | 1 fruit = 180 | 1 slice/chunk = 25 | 1 cup = 125 | typical = 180
2709270 | Watermelon, raw | 30 | 0.61 | 7.55 | 0.15 | 1 cube = 15 | 1 ball = 15 | 1 cup = 155 | 1 small wedge/slice = 218 | 1 medium wedge/slice = 325 | 1 large wedge/slice = 432 | typical = 78
2709275 | Blueberries, raw | 64 | 0.7 | 14.57 | 0.31 | 1 berry = 2 | 1 cup = 150 | typical = 75
2709281 | Raspberries, raw | 57 | 1.01 | 12.9 | 0.19 | 1 berry = 2 | 1 cup = 150 | typical = 75
2709283 | Strawberries, raw | 36 | 0.64 | 7.96 | 0.22 | 1 fruit = 18 | 1 cup = 150 | typical = 75
2709383 | Potato, baked, NFS | 93 | 1.95 | 21.45 | 0.1 | 1 small = 230 | 1 medium = 285 | 1 large = 400 | 1 cup = 130 | typical = 285
2709385 | Potato, boiled, NFS | 126 | 1.87 | 20.45 | 4.25 | 1 baby potato = 60 | 1 new potato = 60 | 1 small = 130 | 1 medium = 170 | 1 large = 300 | 1 cup = 160 | typical = 170
2709422 | Potato chips, plain | 532 | 6.39 | 53.83 | 33.98 | 1 chip = 2 | 1 small single serving bag = 28 | 1 medium single serving bag = 57 | 1 large single serving bag = 85 | 1 cup = 25 | typical = 28
2709456 | Potato, french fries, NFS | 225 | 2.5 | 23.23 | 14.07 | 1 fry, NS as to shape = 5 | 1 shoestring = 2 | 1 straight cut = 5 | 1 spiral or curly = 8 | 1 waffle = 8 | 1 wedge = 9 | typical = 110
2709614 | Spinach, raw | 27 | 2.85 | 2.41 | 0.62 | 1 cup = 25 | 1 leaf = 10 | 1 baby leaf = 0.6 | typical = 13
2709643 | Broccoli, raw | 39 | 2.57 | 6.27 | 0.34 | 1 cup = 90 | 1 piece = 10 | 1 floweret = 10 | typical = 45
2709645 | Broccoli, fresh, cooked, no added fat | 41 | 2.67 | 6.51 | 0.35 | 1 cup = 155 | 1 piece = 10 | 1 floweret = 10 | 1 spear = 40 | typical = 78
2709660 | Carrots, raw | 44 | 0.87 | 9.68 | 0.24 | 1 cup = 120 | 1 baby carrot = 10 | 1 regular carrot = 60 | 1 strip/stick = 10 | 1 piece/slice = 5 | 1 single serving bag = 80 | typical = 60
2709697 | Sweet potato, NFS | 115 | 1.58 | 17.14 | 4.53 | 1 small = 80 | 1 medium = 150 | 1 large = 235 | 1 cup, mashed = 250 | typical = 100
2709719 | Tomatoes, raw | 20 | 0.82 | 4.04 | 0.31 | 1 slice = 20 | 1 grape tomato = 8 | 1 cherry = 17 | 1 Italian tomato = 60 | 1 plum tomato = 60 | 1 whole = 125 | typical = 90
2709733 | Ketchup | 109 | 1.08 | 27.1 | 0.32 | 1 tablespoon = 17 | 1 cup = 272 | 1 packet = 10 | 1 dipping-size container = 28 | typical = 17
2709745 | Spaghetti sauce | 51 | 1.41 | 8.05 | 1.48 | 1 cup = 260 | typical = 65
2709757 | Soup, tomato | 19 | 0.65 | 3.64 | 0.41 | 1 cup = 245 | typical = 245
2709769 | Green beans, raw | 40 | 1.97 | 7.41 | 0.28 | 1 cup = 100 | 1 bean = 6 | typical = 55
2709784 | Cucumber, raw | 16 | 0.62 | 2.95 | 0.18 | 1 piece/slice = 10 | 1 stick = 10 | 1 regular = 200 | 1 miniature = 65 | 1 cup = 120 | typical = 60
2709785 | Eggplant, raw | 25 | 0.98 | 5.88 | 0.18 | 1 whole = 500 | 1 cup = 80 | typical = 40
2709792 | Mixed salad greens, raw | 21 | 1.31 | 3.43 | 0.21 | 1 cup = 35 | typical = 18
2709793 | Mushrooms, raw | 31 | 2.9 | 4.13 | 0.35 | 1 piece/slice = 6 | 1 whole = 18 | 1 cup = 70 | typical = 35
2709795 | Onions, raw | 38 | 0.86 | 8.46 | 0.08 | 1 slice = 15 | 1 ring = 5 | 1 cup = 160 | 1 whole = 148 | typical = 15
2709801 | Peppers, sweet, red, raw | 31 | 0.9 | 6.65 | 0.13 | 1 piece = 10 | 1 ring = 10 | 1 miniature = 30 | 1 regular = 120 | 1 cup = 150 | typical = 20
2709911 | Corn, frozen, cooked, no added fat | 81 | 2.54 | 19.24 | 0.67 | 1 cup = 165 | 1 baby corn = 8 | 1 mini ear = 55 | 1 regular ear = 105 | typical = 83
2709960 | Green peas, frozen, cooked, no added fat | 78 | 5.14 | 14.22 | 0.27 | 1 cup = 160 | typical = 80
2710154 | Butter, NFS | 743 | 0.85 | 0.06 | 82.2 | 1 cup = 224 | 1 tablespoon = 14 | 1 pat = 7 | 1 individual container = 5 | typical = 14
2710186 | Olive oil | 900 | 0 | 0 | 100 | 1 cup = 224 | 1 tablespoon = 14 | typical = 14
2710204 | Mayonnaise, regular | 680 | 0.96 | 0.57 | 74.85 | 1 cup = 220 | 1 tablespoon = 13.8 | 1 packet = 12 | 1 dipping-size container = 28 | typical = 9
2710258 | Sugar, white, granulated or lump | 401 | 0 | 99.6 | 0.32 | 1 cup = 200 | 1 teaspoon = 4.2 | 1 individual packet = 3.5 | 1 cube = 2.3 | typical = 8
2710281 | Honey | 304 | 0.3 | 82.4 | 0 | 1 tablespoon = 20 | 1 single serving container = 14 | 1 cup = 320 | typical = 7
2710301 | Jam | 278 | 0.37 | 68.86 | 0.07 | 1 tablespoon = 20 | 1 individual packet = 14 | typical = 20
2710336 | Dark chocolate candy | 550 | 5.09 | 59.97 | 32.2 | 1 piece = 8 | 1 miniature/bite size = 10 | 1 fun/snack size = 15 | 1 pouch/regular size = 45 | 1 large/king size = 90 | 1 sharing/movie theater size = 180 | typical = 45
2710375 | Coffee, brewed | 1 | 0.12 | 0 | 0.02 | 1 fl oz = 30 | 1 cup (8 fl oz) = 240 | 1 small = 360 | 1 medium = 480 | 1 large = 600 | 1 small pot (20 FO, 4 servings) = 600 | typical = 360
2710386 | Coffee, Latte | 43 | 2.81 | 4.35 | 1.61 | 1 fl oz = 30 | 1 cup (8 fl oz) = 240 | 1 small = 360 | 1 medium = 480 | 1 large = 600 | typical = 360
2710488 | Tea, hot, leaf, black | 1 | 0 | 0.3 | 0 | 1 fl oz = 30 | 1 cup = 240 | 1 small = 360 | 1 medium = 480 | 1 large = 600 | typical = 360
2710541 | Soft drink, cola | 42 | 0 | 10.36 | 0.25 | 1 fl oz (no ice) = 31 | 1 fl oz (with ice) = 23 | 1 fl oz (NFS) = 31 | 1 can (12 fl oz) = 372 | 1 bottle (16.9 fl oz or 500 ml) = 524 | 1 bottle (20 fl oz) = 620 | 1 small drink = 372 | typical = 372
2710616 | Beer | 43 | 0.46 | 3.55 | 0 | 1 fl oz = 30 | 1 can or bottle (12 fl oz) = 360 | 1 can or bottle (16 fl oz) = 480 | 1 bottle (40 fl oz) = 1200 | typical = 360
2710688 | Wine, red | 85 | 0.07 | 2.61 | 0 | 1 fl oz = 30 | 1 glass = 180 | 1/2 bottle = 375 | typical = 180
2710742 | Nutritional powder mix, whey based, NFS | 352 | 78.13 | 6.25 | 1.56 | 1 scoop, NFS = 26 | 1 scoop Gold Standard = 20.5 | 1 scoop NOW Foods = 32 | 1 tablespoon = 13 | typical = 26
`;

// Then: brand | barcode as USDA stores it | serving size | serving unit | household serving.
export const BRANDED_TABLE = `
2416528 | CHOCOLATE CHIP ENERGY BARS, CHOCOLATE CHIP | 368 | 14.71 | 63.24 | 8.82 | CLIF BAR | 722252512161 | 68 | g | 1 bar
373104 | WHOLE MILK GREEK YOGURT | 107 | 8 | 12.67 | 3 | Chobani, Inc. | 818290014634 | 150 | g | 1 CONTAINER
2367071 | BLUEBERRY MUFFIN PROTEIN BAR, BLUEBERRY MUFFIN | 300 | 33.33 | 38.33 | 11.67 | QUEST | 888849004614 | 60 | g | 1 bar
2486521 | GRAIN & LEGUME PASTA, SPAGHETTI, ANGEL HAIR | 339 | 17.86 | 67.86 | 1.79 | BARILLA | 76808001457 | 56 | g | 2 ONZ
2265938 | PLAIN OATGURT NON-DAIRY FULL-FAT YOGURT ALTERNATIVE, PLAIN | 107 | 2 | 12.67 | 5.33 | OATLY! | 190646630416 | 150 | g | 1 container
2211226 | ZERO CALORIE COLA | 0 | 0 | 0 | 0 | COCA-COLA ZERO SUGAR | 49000050141 | 360 | ml | 12 OZA
2380810 | Fanta Orange Mexico Glass Bottle, 500 mL | 44 | 0.4 | 3.2 | 3.4 | Fanta | 49000047851 | 500 | ml | 1 Bottle
`;
