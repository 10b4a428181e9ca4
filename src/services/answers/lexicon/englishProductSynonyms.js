// The words of particular kinds of product. See synonyms.js for the format.
export const ENGLISH_PRODUCT_SYNONYMS = `
  washer, washing machine
  dryer, drier, tumble dryer
  laundry, clothes, clothing, garments, washing > load, items, fabric, textiles
  detergent, soap, washing powder, washing liquid > powder, tablet, cleaner
  tablet, tab > detergent
  pod, capsule > tablet
  softener, conditioner, fabric softener, fabric conditioner
  drum, tub > basket
  spin, spinning, wring > rpm
  lint, fluff, fuzz > debris
  crease, wrinkle, crumple > iron
  duvet, comforter, quilt, blanket, bedding > bulky
  delicate, gentle, fragile > silk, hand wash
  wool, woollen, woolen, jumper, sweater, knitwear
  coin, hairpin, foreign object, foreign body > object
  forgot, forgotten > add
  transit bolt, shipping bolt, transport bolt, transport screw, transit screw, packing bolt > transport lock
  dishes, crockery, plates, tableware, dishware > items, load
  cutlery, silverware, flatware > knives, forks, spoons
  glasses, glassware
  pot, pan, saucepan, cookware > dish, container, utensil
  rinse aid, rinse agent, rinsing agent
  spray arm, sprayer, spinner, propeller, wash arm
  basket, rack
  fridge, refrigerator > cooler
  ice maker, icemaker, ice machine > ice
  crisper, vegetable drawer, salad drawer
  veg, veggies, vegetables
  oven, cooker, stove, range
  hob, cooktop, stovetop > burner, cooking zone
  burner, ring, hotplate, cooking zone
  grill, broil, broiler
  turntable, glass plate, glass tray, rotating plate > plate
  foil, tinfoil, aluminium, aluminum > metal
  self clean, pyrolytic, pyrolysis, auto clean
  burnt, burned, scorched, overcooked > dark
  undercooked, raw, underdone > not cooked
  hood, extractor, range hood
  coffee, espresso > brew
  froth, foam, texture > steam
  steam wand, frother, steam nozzle, steam pipe, steam arm > nozzle
  portafilter, filter holder > handle
  grounds, ground coffee, puck > coffee
  grinder, mill > grind
  cocoa, hot chocolate, chocolate, choc
  cappuccino, latte, macchiato, flat white > milk, milk foam
  weak, watery, thin > strength
  strong, strength, intensity
  cup, mug
  jug, pitcher, carafe
  drink, beverage
  spout, outlet, nozzle
  air conditioner, air conditioning, aircon, air con, ac
  heating, radiator > heat
  hot water, dhw, domestic hot water
  shower, bath > hot water
  boiler, furnace, water heater
  dehumidify, humidity > dry
  swing, oscillate, oscillation > louver, direction
  vacuum, hoover, vacuum cleaner
  suction, suck, pick up
  dust bin, dustbin, dust container, dust cup, dust box, bin > dust bag
  brush, roller, brush bar
  dock, base station, charging station
  tv, television, telly
  picture, image, video > screen
  sound, audio > volume, speaker
  louder, quieter, softer > volume
  bright, brightness, dim, dark > backlight
  blurry, blurred, fuzzy, unclear > sharpness, distorted
  subtitle, caption, closed caption
  channel, station > broadcast
  aerial, antenna
  headphones, earphones, headset, earbuds
  speaker, loudspeaker, soundbar
  wifi, wi fi, wlan, wireless > network, internet
  internet, online, web > network
  router, access point, modem
  app, application
  update, upgrade > firmware, software
  firmware, software
  computer, pc, laptop
  mirror, cast, screen share, screen mirroring
  source, input
  port, jack, connector, terminal > socket
  log in, login, sign in > account
  photo, picture
  film, movie
  voice, speech, speak, talk
  colour, color
  favourite, favorite
`;
