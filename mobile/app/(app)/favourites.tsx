export { FavouritesScreen as default } from "@/lib/favourites/FavouritesScreen";
