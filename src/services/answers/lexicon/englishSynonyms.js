// Actions, symptoms and common parts. See synonyms.js for the format.
export const ENGLISH_SYNONYMS = `
  turn on, switch on, power on, power up, start up > start, activate, enable, power button, on off
  turn off, switch off, power off, shut off, shut down, power down > stop, deactivate, disable, cancel, standby
  activate, enable, engage > turn on, switch on, set
  deactivate, disable, disengage > turn off, switch off, cancel, release
  start, begin, launch > run, turn on, switch on, operate
  stop, cancel, abort, terminate, interrupt > pause, end, reset, turn off, off, disable, deactivate
  pause, suspend > interrupt, stop
  finish, end, complete, done, over
  restart, reboot > reset
  reset, restore, factory setting, factory default > default, initialize
  change, alter, modify, adjust > set, select, replace, switch, edit
  set, configure, set up > adjust, select, setting, program
  replace, swap, exchange, renew > change, new
  choose, select, pick > set
  increase, raise, turn up, boost > higher, adjust, more
  decrease, reduce, lower, turn down > adjust, less
  remove, take out, take off, pull out, get out, detach, lift out > dismantle, disassemble, unscrew
  get rid, eliminate > remove, clean
  delete, erase > remove, clear, cancel
  take apart, dismantle, disassemble > remove
  put, place, insert > load, add, position, fill, pour
  add, fill, refill, top up, pour > load, put, replenish
  install, fit, mount, hook up > installation, connect, assemble, attach, position
  attach, fasten, secure, fix > fit, mount
  fix, repair, solve > remedy, solution, troubleshooting
  connect, hook up, link, pair > connection, plug
  unplug, disconnect > mains plug, power plug
  check, inspect, verify, test > see, view
  see, view, look > display, show, check, watch
  find, locate > search, location, position
  show, display, indicate, appear
  use, operate > run, operation
  work, function, operate, run, respond
  dead, nothing happens, no power > not work, not start, not operate, not turn on, not switch on
  broken, faulty, defective, damaged > fault, malfunction, failure, not work
  problem, fault, trouble, issue, malfunction, failure > error, troubleshooting
  stuck, jammed, seized > blocked, not open, locked, not move
  blocked, clogged, obstructed, plugged up, bunged up, blockage, obstruction > jammed, dirty
  unblock, unclog > blocked, clogged, clean
  close, shut
  unlock, release > open, lock, deactivate
  press, push, touch, tap > hold
  turn, rotate, twist > spin, revolve
  move, transport, relocate, moving house, ship, carry > transit, transportation
  store, storage, put away > keep
  save, memorize, remember > store, memory
  throw away, throw out, dispose, disposal, discard, scrap, recycle > waste
  buy, purchase, order > available, accessories
  prevent, avoid > protect
  allowed, permitted > suitable, safe
  safe, suitable > proof, never
  holiday, vacation, away, absence > long period, extended period, not used, long time
  unused, not used, not in use, out of use > long period, extended period, storage
  winter, frost, freezing weather > frozen, freeze, winterize
  power cut, power failure, power outage, blackout, outage, power interruption, power loss, mains failure
  power, electricity, mains, electric > energy, supply
  energy saving, power saving, save energy, save power, save electricity, eco, economy > energy, consumption
  bill, running cost, cheap > energy, consumption, saving, economy
  consumption, usage, consume > kwh
  watt, wattage > power, w, rating, output
  volt, voltage > v, power supply
  amp, amperage, ampere > current, fuse
  socket, outlet, receptacle, power point > plug
  cord, cable, lead, flex > wire
  extension cord, extension lead, extension cable, power strip > adapter, multiple socket
  fuse, circuit breaker, breaker > trip
  earth, ground, earthed, grounded
  battery, cell > charge
  recharge, charge
  button, key > control, switch, pad
  knob, dial, selector > control
  screen, display > panel, picture
  light, lamp, bulb, globe, lighting, illumination > led, indicator
  indicator, led, pilot light, warning light > light, lamp, symbol
  symbol, icon > indicator
  flash, blink, flicker
  remote, remote control, clicker, zapper, handset > controller
  clock, time of day, current time > time
  timer, countdown > time, minute minder, delay
  delay, postpone, later, delayed start, start later, overnight > timer, time delay, delay end, schedule
  schedule, timetable > timer, program
  program, programme, cycle, course > mode, setting
  mode, function, feature, option > setting
  child, children, kid, toddler, baby, infant > child lock, child safety, parental
  child lock, childproof, child proof, safety lock, key lock, control lock, child safety, keypad lock > lock
  password, pin, passcode > code
  beep, buzzer, chime, bleep, audible signal, acoustic signal, signal tone, melody, jingle > sound, alarm, tone, signal
  mute, silence > sound off, sound, volume, buzzer, beep, signal
  quiet, silent > noise, night, sleep
  noise, noisy, loud, racket > sound, vibration, volume, db
  rattle, bang, knock, clunk, clatter, thump > noise, sound, vibration
  hum, buzz, whine, squeak, squeal, grind, hiss, gurgle, click, crack > noise, sound
  vibrate, vibration, shake, wobble, shudder, judder, rock > unbalanced, level, unstable
  walk, jump, dance, wander > vibration, move
  level, even, horizontal, straight > feet, align
  feet, foot, leg > level
  smell, odour, odor, stink, stinky, smelly, stench, whiff, reek, pong, musty > fumes
  smoke, fumes > burning, smell
  spark, arc, arcing
  leak, leakage, drip, seep, dribble > escape, overflow, spill
  puddle, flood, water on floor, wet floor > leak, overflow
  wet, damp, moist, soaking, soggy, sopping, dripping wet > not dry, moisture, water
  condensation, moisture, mist, fog, steamed up, droplets, sweat, dew > humidity, steam
  foam, suds, bubbles, lather, froth
  mould, mold, mildew, mouldy, moldy > bacteria, odour
  rust, rusty, corrosion, corrode
  limescale, scale, lime, calcium, calc, chalk, mineral deposit, fur > descale, decalcify, deposit
  descale, decalcify, delime, decalc > limescale, scale
  hard water, water hardness > softener, limescale
  dirty, soiled, grimy, filthy, dirt, grime, soil, gunk > not clean, stain, residue
  stain, mark, spot, streak, smear > residue, film
  cloudy, milky, haze, hazy, film > white, streak, deposit
  residue, deposit, remains, leftover, build up, buildup > left
  grease, greasy, fat, oil
  clean, cleanse > wash, wipe, rinse, care
  wipe, scrub > clean
  maintenance, upkeep, look after, maintain, care > clean, service
  disinfect, sanitize, sanitise, sterilize, sterilise > hygiene
  hot, warm, heat > temperature, overheat
  overheat, too hot > thermal
  cold, cool, chilly, chill > temperature, not heat, not hot
  lukewarm, tepid > not hot, cold, temperature, warm
  temperature, temp, degrees, ° > thermostat
  preheat, warm up, heat up > heat
  reheat, warm up > heat
  defrost, thaw, unfreeze, de ice
  ice, frost, icy, iced up > frozen, defrost
  boost, turbo, powerful, jet > forced, quick, rapid
  fast, quick, rapid, speedy, express, hurry > short, speed, super
  slow, sluggish, ages, forever > long
  big, large, bulky
  small, little, tiny
  maximum, max, most, highest, largest, biggest, limit > capacity, exceed, range
  minimum, min, least, lowest, smallest > range
  size, dimensions, measurements > width, height, depth
  wide, width > dimensions
  tall, height, high > dimensions
  deep, depth > dimensions
  weigh, weight, heavy > kg, mass
  capacity, hold > load, volume, maximum
  amount, quantity, dose, dosage
  gap, clearance, space, distance > ventilation
  duration, how long > time, minutes
  warranty, guarantee
  customer service, customer care, customer support, helpline, hotline, service centre, service center > contact
  technician, engineer, repairman, installer, electrician, plumber > service, qualified
  phone, telephone, mobile, smartphone, cell phone > mobile device, app
  serial number, model number, rating plate, type plate, data plate, nameplate > label
  first time, first use, initial, brand new > before using, getting started
  spare, replacement part > accessories
  door, hatch, porthole > lid
  lid, cover, cap
  seal, gasket, rubber > door seal
  hose, pipe, tube > line
  tap, faucet, spigot, stopcock > water supply, valve
  drain, empty, pump out > discharge, drainage
  inlet, intake > supply
  filter, strainer, sieve, trap, mesh
  tank, reservoir > container
  drawer, dispenser, compartment > tray
  shelf, shelves, rack > tray, basket, grid
  fan, blower, ventilator > airflow
  vent, ventilation, air outlet, grille, louver, louvre > airflow
  inside, interior, cavity, inner, internal
  outside, exterior, outer, external > housing, casing, cabinet, outdoor
  back, rear, behind
  top, upper
  bottom, lower, base, underneath
  litre, liter
  metre, meter
  centre, center
  automatic, auto, automatically, by itself, on its own
  wrong, incorrect
  freeze, freezing > frost, ice, cold, below zero
  not fill, no water > water not supplied, water supply, water inlet, water tap
  not drain, not empty, standing water, full of water, water left, water sitting > drain, water remains, pump
  not heat, not hot, not warm, no heat, stays cold > cold, temperature low, heating
  not cool, not cold, too warm > temperature high, cooling, warm
  not dry, still wet, still damp > drying, wet, damp
  not clean, still dirty > residue, soiled, washing result, food remains
  not start, not turn on, not switch on, not come on, not power up > not work, not operate, power supply
  not work, not function, not operate, not respond, not run, unresponsive > not start, malfunction
  not open > locked, unlock, release
  not light, not ignite > ignition, flame
  cut out, cuts off, keeps stopping, shuts itself off > stop, switch off, turn off, interrupted
  lock out, locked out > lock, unlock
  trip, blow > fuse, circuit breaker
  melt, thaw, soften > defrost, warm
  spoil, rot, wilt, stale > fresh, storage
  shrink, shrunk > temperature, delicate, care label
  tear, rip, hole, snag > damage
  fade, discolour, discolor, discoloration, tarnish > colour, stain
  scratch, scuff, chip, dent > damage, abrasive
  sticky, tacky, slimy, slime, sludge > residue, deposit
  crumbs, scraps, bits of food, food particles > food residue, food remains, debris
  hair, pet hair, tangle, tangled > brush, lint
  spill, spillage, boil over, splash, splatter, spatter > overflow, residue
  baked on, burnt on, caked, crusty, stubborn, encrusted > heavily soiled, residue
  uneven, unevenly, patchy, lopsided > evenly, level, unbalanced
  tilt, lean, slope, wonky, crooked > level, feet
  misaligned, out of line, not flush, not line up, sag, droop > align, level, height
  peel, flake, rub off > wear, coating
  tip over, topple > stability, secure
  loose, slack > tighten, secure
  tighten, screw > secure
  loosen, unscrew, undo > remove
  reverse door, door reversal, swap hinge, change door side, other side, other way round > hinge, reverse
  trickle, weak flow, low pressure > slow, flow, pressure
  draught, draft, breeze, blowing > airflow, air direction, fan speed
  stuffy, muggy, humid, clammy > humidity, dry, ventilation
  night, bedtime, asleep, sleep > sleep mode, night mode, timer
  half load, half full, few items, small load
  overload, overfill, too full > maximum load
  rise, prove, proof > dough
  bake, roast, cook
  toast, brown, crisp, crispy > grill
  keep warm, warming > warm
  flame, ignite, ignition, igniter > burner, light
  gas smell, gas leak > gas
  fire, flames, burning > smoke
  shock, tingle > electric shock, earth
  pacemaker, implant > medical
  celsius, centigrade, fahrenheit > temperature unit
  daylight saving, summer time, dst > clock, time
  standby, idle, sleep mode
  demo, showroom, shop mode, store mode, retail mode
  sabbath, shabbat
  bleed, vent air, purge > air
  repressurise, repressurize > pressure, fill
  thermostat, room controller, temperature control
  salt, regenerating salt > water softener
  bleach, chlorine, whitener
  vinegar, citric acid, lemon > descale
  food, groceries, meal, leftovers
  bottle, jar > container
  plastic, tupperware
  wood, wooden
  shoes, trainers, sneakers
  curtains, drapes
  jacket, coat, anorak > outdoor, waterproof
  sportswear, activewear, gym kit > sports
  font, text size, lettering
  enlarge, magnify, zoom, bigger > size, increase
  lag, delay, out of sync > sync
  signal, reception
  record, recording, tape
  notification, notify, alert, reminder
  diagnose, diagnosis, diagnostics, self test > troubleshooting, test
  shirt, trousers, jeans, dress, towel, sheet, underwear > laundry, clothes, items
  bowl, saucer, tumbler, wine glass > dishes, glasses
  chicken, turkey, duck > poultry, meat
  beef, pork, lamb, steak, joint, mince > meat
  lettuce, salad, greens, herbs > vegetables
  soda, fizzy drink, beer, wine, juice > drink, bottle, beverage
  cake, sponge, biscuit, cookie, pastry > baking
  grey, gray, dingy, dull > washing result, discolour
  splutter, spit, sputter, spurt, squirt > splash, spray
  mend, repair, call out > service, engineer
  going away, trip away > holiday, vacation, long period
  halfway, midway, mid cycle, part way > during, interrupt
  boiling, roasting, scalding, red hot > hot
  icicle, snow, iced over, block of ice, frozen solid > frost, ice, freeze, too cold
  running constantly, runs all the time, never stops, nonstop, non stop > continuously, compressor
  left open, ajar > open, door alarm
  dissolve, undissolved, clump > residue, detergent
  chime, ping, ding, tune > sound, beep, signal
  bubbling, popping, ticking, whirring, whistling, rumbling, droning, screeching > noise, sound
`;
