fn main() {
    // Macros embed these directories, and Cargo does not track the files that macros read.
    println!("cargo:rerun-if-changed=migrations");
    println!("cargo:rerun-if-changed=locales");
}
