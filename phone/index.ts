import "@/config/validation"
import { registerRootComponent } from "expo"
import { ReinsApp } from "@/ReinsApp"

registerRootComponent(ReinsApp)
