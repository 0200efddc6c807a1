<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
  <font app:font="@font/plus_jakarta_sans_regular" app:fontStyle="normal" app:fontWeight="400"/>
  <font app:font="@font/plus_jakarta_sans_medium" app:fontStyle="normal" app:fontWeight="500"/>
  <font app:font="@font/plus_jakarta_sans_semi_bold" app:fontStyle="normal" app:fontWeight="600"/>
  <font app:font="@font/plus_jakarta_sans_bold" app:fontStyle="normal" app:fontWeight="700"/>
</font-family>
