import { phrases } from './phrases.js';

/** What each {blank} in a promo's wording may become. */
export const PROMO_WORDS = {
  figure: phrases(`
    Mascot | Team Captain | Rookie | All-Star | Hall of Fame | Head Coach | Franchise Legend
    Mystery Player | Fan Vote | MVP | Broadcaster | Championship | Hometown Hero | Superfan
    Dynamic Duo | Record Breaker | Alumni | Organist`),
  pose: phrases(`
    Talking | Glow-in-the-Dark | Mini | Golden | Astronaut | Cowboy | Surfing | Superhero | Retro
    Light-Up | Pirate | Rock Star | Gone Fishing | Solar-Powered | Vintage | Wizard | Chef`),
  style: phrases(`
    Replica | Throwback | City Skyline | Tie-Dye | Camo | Road | Alternate | Heritage | Neon
    Pinstripe | Fan-Designed | Anniversary | Floral | Blackout | Vintage | Local Artist | Plaid
    Rivalry | Varsity | Reversible | Commemorative | Limited-Edition`),
  garment: phrases(`
    Jersey | Jersey | Jersey | T-Shirt | T-Shirt | Hoodie | Long-Sleeve Shirt | Hawaiian Shirt
    Tank Top | Warm-Up Shirt | Crewneck Sweatshirt`),
  keepsake: phrases(`
    Rally Towel | Bucket Hat | Tote Bag | Beanie | Scarf | Pennant | Pin Set | Trucker Cap | Poster
    Fleece Blanket | Water Bottle | Belt Bag | Schedule Magnet | Cooler Bag | Crew Socks | Flag
    Coffee Mug | Snow Globe | Keychain | Umbrella | Trading Card Pack | Lanyard | Coaster Set`),
  theme: phrases(`
    '70s Disco | '80s | '90s | Y2K | Country | Superhero | Outer Space | Pirates & Mermaids | Anime
    Wizards & Dragons | Video Game | Comic Book | Hip-Hop | Classic Rock | Jazz & Blues | Luau
    Yacht Rock | Mardi Gras | Wild West | Dinosaur | Trivia | Karaoke | Ugly Sweater | Beach Party
    Pajama | Neon Glow | Throwback | Wrestling | Board Game | Monster Movie | Boy Band | K-Pop
    Broadway | Renaissance Faire | Secret Agent | Great Outdoors | Book Lovers | Bingo | Salsa
    Pride | Sustainability | Women in Sports | Bring Your Dog | College | Sneakerhead | Pickleball`),
  heritage: phrases(`
    Irish | Italian | Polish | Mexican | Filipino | Japanese | Korean | Greek | Caribbean | German
    Puerto Rican | Dominican | Indigenous | Black | Jewish | South Asian | Brazilian | Ukrainian`),
  honorees: phrases(`
    Teacher | Nurse | Military | First Responder | Fan | Student | Veteran | Volunteer | Librarian
    Healthcare Worker | Small Business | Youth Coach | Transit Worker | Firefighter | Farmer
    Season Ticket Member | Hospitality Worker | Skilled Trades`),
  show: phrases(`
    Fireworks | Drone Show | Concert | Laser Show | DJ Set | Dance Party | Movie Screening
    Autograph Session | Drumline Showcase | Mascot Race | Comedy Set | Alumni Q&A`),
  cause: phrases(`
    Local Food Banks | Youth Sports Programs | Neighborhood Libraries | Animal Shelters
    School Music Programs | City Parks | Children's Hospitals | Community Gardens`),
  toy: phrases(`
    Lunch Box | Plush Mascot | Backpack | Growth Chart | Coloring Book | Foam Finger | Cape
    Sticker Pack | Puzzle | Piggy Bank | Wristband Set | Night Light | Pencil Case | Toy Truck`),
  activity: phrases(`
    Face Painting | Balloon Animals | Story Time | Skills Clinic | Scavenger Hunt | Sign Making
    Mascot Meet & Greet | Bounce Houses | Science Fair | Petting Zoo | Magic Show | Photo Booth`),
  youth: phrases(`Kids | Family | Scout | Youth League | Kids Club | School Spirit | Grandparents`),
  snack: phrases(`
    Hot Dog | Taco | Pretzel | Pizza Slice | Popcorn | Nacho | Slider | Ice Cream | Bratwurst
    Churro | Lemonade | Soda | Hot Chocolate | Corn Dog | Empanada | Root Beer Float`),
  feast: phrases(`
    Craft Beer | Barbecue | Food Truck | Wing | Chili | Mac & Cheese | Cider | Dumpling | Donut
    Seafood | Hot Sauce | Street Food`),
  price: phrases(`$1 | $2 | $3 | $4 | $5`),
  crowd: phrases(`2,500 | 3,000 | 5,000 | 7,500 | 10,000`),
  smallCrowd: phrases(`500 | 1,000 | 1,500 | 2,000`),
  age: phrases(`12 | 14`),
};
